// Checks the Xcode project that `expo prebuild` generated in ios/. The targets plugin only warns
// when it embeds the widget in the wrong app, and adds no App Group by default.
import assert from 'node:assert/strict';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';

const PHONE_BUNDLE_ID = 'app.tidemark';
const APP_GROUP = 'group.app.tidemark';

const project = XcodeProject.open(path.resolve('ios/Tidemark.xcodeproj/project.pbxproj'));

function getTarget(name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert(target && PBXNativeTarget.is(target), `The project has no target named ${name}`);
  return target;
}

function assertEmbeddedProducts(target: PBXNativeTarget, expectedProducts: string[]): void {
  const products = target.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files)
    .map((file) => file.props.fileRef?.props.path);
  assert.deepEqual(
    products,
    expectedProducts,
    `${target.props.name} must embed [${expectedProducts.join()}], received [${products.join()}]`,
  );
}

function assertBuildSetting(target: PBXNativeTarget, key: string, expectedValue: string): void {
  for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
    const value: unknown = Reflect.get(props.buildSettings, key);
    assert.equal(
      value,
      expectedValue,
      `${target.props.name} (${props.name}): ${key} must be ${expectedValue}, received ${String(value)}`,
    );
  }
}

function assertAppGroup(target: PBXNativeTarget): void {
  for (const configuration of target.props.buildConfigurationList.props.buildConfigurations) {
    assert.deepEqual(
      configuration.getEntitlements()?.['com.apple.security.application-groups'],
      [APP_GROUP],
      `${target.props.name} (${configuration.props.name}) must have the App Group ${APP_GROUP}`,
    );
  }
}

function assertSourceDirectory(target: PBXNativeTarget, directory: string): void {
  assert(
    target.props.fileSystemSynchronizedGroups?.some(({ props }) => props.path === directory),
    `${target.props.name} must compile targets/${directory}`,
  );
}

const phoneApp = getTarget('Tidemark');
const watchApp = getTarget('TidemarkWatch');
const widget = getTarget('TidemarkWatchWidget');

assertEmbeddedProducts(phoneApp, ['TidemarkWatch.app']);
assertEmbeddedProducts(watchApp, ['TidemarkWatchWidget.appex']);

assertBuildSetting(phoneApp, 'PRODUCT_BUNDLE_IDENTIFIER', PHONE_BUNDLE_ID);
assertBuildSetting(watchApp, 'PRODUCT_BUNDLE_IDENTIFIER', `${PHONE_BUNDLE_ID}.watch`);
assertBuildSetting(widget, 'PRODUCT_BUNDLE_IDENTIFIER', `${PHONE_BUNDLE_ID}.watch.widget`);
assertBuildSetting(watchApp, 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier', PHONE_BUNDLE_ID);

for (const target of [watchApp, widget]) {
  assertBuildSetting(target, 'SDKROOT', 'watchos');
  assertAppGroup(target);
  assertSourceDirectory(target, '_shared');
}

console.log('The widget is embedded in the watch app, and the watch app in the phone app.');
