/** Bundles the phone app and generates its native projects, which is as far as a build goes without the platform SDKs. */
import { exportBundles, generateNativeProjects } from '../stack/mobileBuild.ts';

await exportBundles();
await generateNativeProjects();
