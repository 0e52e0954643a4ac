const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { default: plist } = require('@expo/plist');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET = 'expo-sharing-extension';
const MANIFEST = 'PrivacyInfo.xcprivacy';

/** The xcode package finds a phase by the comment "Resources", which this target's lacks, and then picks the app's. */
function addResource(project, name) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  const resources = target.buildPhases.map(({ value }) => phases[value]).find(Boolean);
  // The package also refuses a path that another group has, so the path starts at the project's root.
  const file = project.addFile(`${TARGET}/${name}`, project.getFirstProject().firstProject.mainGroup, {
    lastKnownFileType: 'text.xml',
  });
  Object.assign(file, { uuid: project.generateUuid(), group: 'Resources' });
  project.addToPbxBuildFileSection(file);
  resources.files.push({ value: file.uuid, comment: `${name} in Resources` });
}

/**
 * expo-sharing names its extension after its target and gives it no privacy manifest. List this before it: the first
 * listed runs last.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const folder = join(mod.modRequest.platformProjectRoot, TARGET);
    const info = plist.parse(readFileSync(join(folder, 'Info.plist'), 'utf8'));
    writeFileSync(join(folder, 'Info.plist'), plist.build({ ...info, CFBundleDisplayName: mod.name }));
    writeFileSync(join(folder, MANIFEST), plist.build(mod.ios.privacyManifests));
    if (!mod.modResults.hasFile(`${TARGET}/${MANIFEST}`)) addResource(mod.modResults, MANIFEST);
    return mod;
  });
