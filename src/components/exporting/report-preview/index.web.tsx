import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FooterNote } from '@/components/exporting/footer-note';
import { Button } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS, SHADOW } from '@/constants/tokens';
import { themedStyles, useT } from '@/hooks';
import { PAGE_GAP, pageOn } from '@/transfer/report/style';

import type { ReportPreviewProps } from './types';

function printFrame(frame: HTMLIFrameElement | null): void {
  if (!frame?.contentWindow) return;
  // The dialog names the file after the window.
  const { title } = document;
  document.title = frame.contentWindow.document.title;
  frame.contentWindow.print();
  document.title = title;
}

export function ReportPreview({ report, onClose }: ReportPreviewProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const frame = useRef<HTMLIFrameElement>(null);
  const page = pageOn(report.paper);
  const [scale, setScale] = useState(1);
  const [loaded, setLoaded] = useState(false);
  const height = report.pageCount * (page.height + PAGE_GAP) - PAGE_GAP;
  const print = (): void => printFrame(frame.current);

  return (
    <Sheet
      title={t('exporting.preview.title')}
      subtitle={t('exporting.preview.pages', { count: report.pageCount })}
      width={866}
      onClose={onClose}
      onSubmit={print}
      footer={
        <>
          <FooterNote>{t('exporting.preview.hint')}</FooterNote>
          <Button
            kind="main"
            size="large"
            icon="download-outline"
            label={t('exporting.preview.save')}
            busy={!loaded}
            dataSet={{ autofocus: true }}
            onPress={print}
          />
        </>
      }
    >
      <View
        role="group"
        aria-label={t('exporting.preview.title')}
        tabIndex={0}
        onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / page.width)}
        style={[styles.paper, { height: height * scale }]}
      >
        {/* It may print but run no script. Keys and the wheel stay with the dialog around it. */}
        <iframe
          ref={frame}
          title={t('exporting.formats.pdf.name')}
          sandbox="allow-same-origin allow-modals"
          srcDoc={report.html}
          tabIndex={-1}
          width={page.width}
          height={height}
          onLoad={() => setLoaded(true)}
          style={{ flex: 'none', border: 0, pointerEvents: 'none', transformOrigin: '0 0', scale: String(scale) }}
        />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  paper: { overflow: 'hidden', borderRadius: RADIUS.xs, boxShadow: `0 0 0 1px ${theme.strongLine}, ${SHADOW.middle}` },
}));
