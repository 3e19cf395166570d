import { NativeModules } from 'react-native';

// Import this file before the libraries, which look up their native modules when they load.
export const imagePickerModule = { launchImageLibrary: jest.fn() };
export const documentPickerModule = { pick: jest.fn() };
export const shareModule = { open: jest.fn(), getConstants: () => ({}) };

NativeModules.ImagePicker = imagePickerModule;
NativeModules.RNDocumentPicker = documentPickerModule;
NativeModules.RNShare = shareModule;
