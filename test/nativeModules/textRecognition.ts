import { installReactNativeModule } from './install';

installReactNativeModule('TextRecognition', {
  recognize: async () => ({ blocks: [{ lines: [{ text: '品番 AB-123' }] }] }),
});
