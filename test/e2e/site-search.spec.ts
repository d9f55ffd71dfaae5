import { expect, test } from '@playwright/test';

import {
  applyForm,
  DEMO_TRANSMITTER,
  fillParameter,
  getButton,
  openParameters,
  pressButton,
  tapReceiver,
} from './support/planner';
import {
  openPreview,
  queryLayerFeatures,
  tapMapAt,
} from './support/preview-page';
import {
  addSiteAt,
  BEHIND_RIDGE,
  CUCHARA,
  getCandidates,
  LA_VETA,
  openSiteSearch,
  readMarginText,
  WALSENBURG,
} from './support/site-search';

async function setParameters(page, textsByLabel) {
  await openParameters(page);
  for (const [label, text] of Object.entries(textsByLabel))
    await fillParameter(page, label, text);
  await applyForm(page);
}

async function searchThreeTowns(page) {
  await openSiteSearch(page);
  for (const town of [WALSENBURG, LA_VETA, CUCHARA]) await tapMapAt(page, town);
  await pressButton(page, 'Search');
  await expect(getCandidates(page).first()).toBeVisible();
}

/** Uses the selected candidate as the transmitter, and expects its margin in the link that opens. */
async function expectSameMarginInLink(page, candidate) {
  const marginText = await readMarginText(candidate);
  await pressButton(page, 'Use as transmitter');
  await expect(page.getByLabel(/^Margin: /)).toHaveAccessibleName(
    `Margin: ${marginText} dB`
  );
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await tapMapAt(page, DEMO_TRANSMITTER);
});

test('find a site: three towns get shaded ground and five candidates', async ({
  page,
}) => {
  await searchThreeTowns(page);

  await expect(page.getByText(/^Shaded ground reaches all 3/)).toBeVisible();
  expect(await getCandidates(page).count()).toBeGreaterThanOrEqual(5);
  expect(await queryLayerFeatures(page, 'search-ground')).not.toHaveLength(0);
});

test('find a site: a talk-out margin equals the link, with cable losses', async ({
  page,
}) => {
  await setParameters(page, {
    'Transmitter: Cable loss': '2.3',
    'Receiver: Cable loss': '1.4',
  });
  await searchThreeTowns(page);

  await getCandidates(page).nth(1).click();

  await expectSameMarginInLink(page, getCandidates(page).nth(1));
});

test('find a site: a talk-back margin equals the link, with cable losses', async ({
  page,
}) => {
  await setParameters(page, {
    'Transmitter: Cable loss': '2.3',
    'Receiver: Cable loss': '1.4',
    'Receiver: Talk-back power': '1 W',
  });
  await searchThreeTowns(page);

  await expect(getCandidates(page).first()).toContainText('talk-back');

  await expectSameMarginInLink(page, getCandidates(page).first());
});

test('find a relay: the profile of a failed link leads to two hops that work', async ({
  page,
}) => {
  await tapReceiver(page, BEHIND_RIDGE);
  await expect(page.getByText('LINK FAILS')).toBeVisible();
  await pressButton(page, /^Profile/);
  await expect(page.getByText('A relay is the likelier fix')).toBeAttached();

  await pressButton(page, 'Find a relay');

  await expect(page.getByText(/reaches both ends/)).toBeVisible();
  for (const end of [DEMO_TRANSMITTER, BEHIND_RIDGE]) {
    const lines = await queryLayerFeatures(page, 'search-hops-casing', end);
    expect(lines).toContainEqual(
      expect.objectContaining({ verdict: 'closes' })
    );
  }
  await expectSameMarginInLink(page, getCandidates(page).first());
});

test('find the next site: adding it connects the network', async ({ page }) => {
  await addSiteAt(page, '37.3792, -105.1003');
  await addSiteAt(page, '37.4544, -105.3672');
  await pressButton(page, 'Project');
  await page.getByRole('radio', { name: 'Links' }).click();
  await pressButton(page, 'Find the next site');

  await pressButton(page, 'Add site');
  await pressButton(page, 'Close');

  await expect(page.getByText(/sites · \d of 6 links work/)).toBeVisible();
  await expect(getButton(page, 'Find the next site')).toBeHidden();
});
