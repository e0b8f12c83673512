export { appState } from '../../app/__mocks__/device/appState';
export { disk, parentOf } from '../../app/__mocks__/device/disk';
export { keychain } from '../../app/__mocks__/device/keychain';
export { network } from '../../app/__mocks__/device/network';
export { tray } from '../../app/__mocks__/device/tray';
export { FakeXMLHttpRequest } from '../../app/__mocks__/device/XMLHttpRequest';
