// The parts of the kit that the first screen uses. The others are imported by file, which keeps them out of start-up.

export { Backdrop } from './backdrop';
export { Banner, FailureBanner } from './banner';
export { Boundary } from './boundary';
export { Button, type ButtonProps } from './button';
export { Card, Divider, ListCard, PAST_ICON } from './card';
export { Chip } from './chip';
export { EmptyState } from './empty-state';
export { Fab } from './fab';
export { Figure } from './figure';
export { FootRoom } from './foot-room';
export { Gradient } from './gradient';
export { Icon, loadIcons, type IconName } from './icon';
export { IconButton } from './icon-button';
export { IconTile } from './icon-tile';
export { Loaded } from './loaded';
export { Mark } from './mark';
export { Name } from './name';
export { NoticeBar, SheetFailure } from './notice-bar';
export { ProgressBar } from './progress-bar';
export { chooseWithArrows, RadioGroup, radioProps, type Choice, type ChoiceProps } from './radio-group';
export { Screen, type ScreenProps } from './screen';
export { Segmented } from './segmented';
export { Skeleton } from './skeleton';
export { Column, Row } from './stack';
export { Text, type TextProps, type Tone } from './text';
export { TexturePattern, TexturePicture } from './texture';
export { Touchable, type TouchableProps } from './touchable';
