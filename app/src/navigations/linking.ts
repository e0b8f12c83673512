import {
  getPathFromState,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { TAB_NAMES } from '../helpers/ui/navigation';
import { screensOfTab } from './screens';

type RootParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<ParamListBase>;
};

const pathOf = (name: string): string =>
  name.replace(/(?<=[a-z])(?=[A-Z])/g, '-').toLowerCase();

/** A web address gives every param back as text. */
const NUMBER_PARAMS = { lat: Number, lon: Number, page: Number };

const tabPaths = TAB_NAMES.map((tab) => {
  const paths = screensOfTab(tab).map((name) => [
    name,
    { path: name === tab ? '' : pathOf(name), parse: NUMBER_PARAMS },
  ]);
  return [
    `${tab}Tab`,
    {
      path: pathOf(tab),
      initialRouteName: tab,
      screens: Object.fromEntries(paths),
    },
  ];
});

/** A reload sends the address to the server, and a position must not go with it. */
function withoutPosition(address: string): string {
  const [path = '', query = ''] = address.split('?');
  const kept = query
    .split('&')
    .filter((pair) => pair !== '' && !/^(lat|lon)=/.test(pair));
  return kept.length > 0 ? `${path}?${kept.join('&')}` : path;
}

/** Addresses such as `/app/more/regulations`, so that Back and reload work in a browser. */
export const linking: LinkingOptions<RootParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    screens: {
      Welcome: 'welcome',
      Tabs: { screens: Object.fromEntries(tabPaths) },
    },
  },
  getPathFromState: (state, config) =>
    withoutPosition(getPathFromState(state, config)),
};
