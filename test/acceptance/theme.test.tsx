import { screen } from '@testing-library/react-native';

import { useTheme } from '@app/theme/ThemeProvider';
import { renderApp, restartApp } from '@test/renderApp';
import { openTab, pressRadio } from '@test/userActions';

const DARK_THEME_TEXT_STYLE = { color: '#FFFFFF' };

async function switchFromLightToDark() {
  const { services } = await renderApp({ settings: { theme: 'light' } });
  await openTab('Settings');
  await pressRadio('Dark');
  return services;
}

/** Records the scheme of each render, through a service that wraps every screen. */
function recordRenderedSchemes(services) {
  const schemes = new Set();
  const { SafeAreaProvider } = services;
  services.SafeAreaProvider = props => {
    schemes.add(useTheme().scheme);
    return <SafeAreaProvider {...props} />;
  };
  return schemes;
}

it.each(['Spaces', 'Items', 'Review', 'Stats', 'Settings'] as const)(
  'check 11: selecting dark switches %s to dark',
  async tabLabel => {
    await switchFromLightToDark();

    await openTab(tabLabel);

    // On Android, a hidden native header also renders the title.
    const [heading] = screen.getAllByRole('heading', { name: tabLabel });
    expect(heading).toHaveStyle(DARK_THEME_TEXT_STYLE);
  },
);

it('check 11: selecting dark switches native alerts and pickers to dark', async () => {
  const services = await switchFromLightToDark();

  expect(services.systemUi.setTheme).toHaveBeenLastCalledWith('dark');
});

it('check 11: after a restart, every frame from the first is dark', async () => {
  const services = await switchFromLightToDark();
  const renderedSchemes = recordRenderedSchemes(services);

  await restartApp(services);

  expect([...renderedSchemes]).toEqual(['dark']);
});
