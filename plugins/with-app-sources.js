const { cpSync, readdirSync } = require('node:fs');
const { join, posix } = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } = IOSConfig.XcodeUtils;

/** Siri's phrases and the scene delegate work only in the app's own target, so they go there and not into a module. */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
    const project = mod.modResults;
    const source = join(projectRoot, 'targets/app');
    const supporting = `${projectName}/Supporting`;
    cpSync(source, join(platformProjectRoot, supporting), { recursive: true });
    project.addKnownRegion('es');

    for (const filepath of readdirSync(source, { recursive: true })) {
      const groupName = posix.join(supporting, posix.dirname(filepath));
      ensureGroupRecursively(project, groupName);
      if (filepath.endsWith('.swift')) addBuildSourceFileToGroup({ project, groupName, filepath });
      if (filepath.endsWith('.strings')) addResourceFileToGroup({ project, groupName, filepath, isBuildFile: true });
    }
    return mod;
  });
