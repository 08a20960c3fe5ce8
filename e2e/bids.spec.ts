import { expect, test } from './support/fixtures';

const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

const column = (page, name) => page.getByRole('group', { name, exact: true });
const card = (page, stage) => column(page, stage).getByRole('button', { name: /Jamie Rivers/ });

async function middleOf(locator) {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches, which unlike a mouse also scroll the page. */
async function fingerOn(page) {
  const browser = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    async slide(from, to) {
      await send('touchStart', [from]);
      for (let step = 1; step <= 10; step++) {
        const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / 10;
        await send('touchMove', [{ x: along('x'), y: along('y') }]);
      }
    },
    lift: () => send('touchEnd', []),
  };
}

test('acceptance 11: a drag from Offered to Accepted is logged and counted', async ({
  chapter,
  open,
}) => {
  const pnm = await chapter.addPnm();
  await chapter.admin.patch(`/pnms/${pnm.id}/bid-stage`, { bidStage: 'Offered' });
  const home = await open(chapter.active);
  await expect(home.getByRole('button', { name: 'Bids accepted: 0' })).toBeVisible();

  const page = await open(chapter.exec, 'bids', LAPTOP);
  const from = await middleOf(card(page, 'Offered'));
  const to = await middleOf(column(page, 'Accepted'));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();

  await expect(card(page, 'Accepted')).toBeVisible();
  await expect(home.getByRole('button', { name: 'Bids accepted: 1' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await chapter.admin.get(`/pnms/${pnm.id}/bid-events`)).at(-1)).toMatchObject({
    fromStage: 'Offered',
    toStage: 'Accepted',
    byMemberId: chapter.exec.id,
  });
});

test('a card held at the edge of a phone reaches a column off the screen', async ({
  chapter,
  open,
}) => {
  await chapter.addPnm();
  const page = await open(chapter.exec, 'bids');
  const grip = await middleOf(page.getByTestId('bid-grip'));
  await expect(column(page, 'Declined')).not.toBeInViewport();
  const finger = await fingerOn(page);
  await finger.slide(grip, { x: 385, y: grip.y });
  await expect(column(page, 'Declined')).toBeInViewport({ ratio: 0.9 });
  await finger.lift();
  await expect(card(page, 'Declined')).toBeVisible();
});

test('a swipe across a card scrolls the board and moves no bid', async ({ chapter, open }) => {
  const pnm = await chapter.addPnm();
  const page = await open(chapter.exec, 'bids');
  const { y } = await middleOf(card(page, 'Not offered'));
  const finger = await fingerOn(page);
  await finger.slide({ x: 240, y }, { x: 10, y });
  await expect(column(page, 'Offered')).toBeInViewport({ ratio: 0.6 });
  await finger.lift();
  expect(await chapter.admin.get(`/pnms/${pnm.id}/bid-events`)).toEqual([]);
});

test('a tapped card moves at once, and returns when the server refuses', async ({
  chapter,
  open,
}) => {
  await chapter.addPnm();
  const page = await open(chapter.exec, 'bids', { serviceWorkers: 'block' });
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route('**/bid-stage', async (route) => {
    await held;
    await route.continue({ postData: { bidStage: 'Gone' } });
  });
  await card(page, 'Not offered').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Offered', exact: true }).click();
  await expect(card(page, 'Offered')).toBeVisible();

  answer();
  await expect(page.getByText('There is no bid stage called "Gone"')).toBeVisible();
  await expect(card(page, 'Not offered')).toBeVisible();
});

test('an active searches the board and only looks', async ({ chapter, open }) => {
  await chapter.addPnm();
  await chapter.addPnm({ firstName: 'Noor', lastName: 'Haddad', stage: 'Cut' });
  const page = await open(chapter.active, 'bids');
  await expect(card(page, 'Not offered')).toBeVisible();
  await expect(page.getByTestId('bid-grip')).toHaveCount(0);
  await expect(page.getByText('Noor Haddad')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Show cut' }).click();
  await page.getByPlaceholder('Search PNMs').fill('noor');
  await expect(page.getByText('1 in Not offered')).toBeVisible();
  await page.getByRole('button', { name: /Noor Haddad/ }).click();
  await expect(page.getByText('Bid status')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change: Bid' })).toHaveCount(0);
});

test("a bid offered on the PNM's page follows its stage's new name", async ({ chapter, open }) => {
  const pnm = await chapter.addPnm();
  const profile = await open(chapter.exec, `pnms/${pnm.id}`);
  await profile.getByRole('button', { name: 'Offer bid' }).click();
  await expect(profile.getByText('Not offered → Offered')).toBeVisible();

  const page = await open(chapter.admin, 'bids');
  await page.getByRole('button', { name: 'Edit bid stages' }).click();
  await page.getByRole('textbox', { name: 'Stage 2' }).fill('Extended');
  await page.getByRole('button', { name: 'Save stages' }).click();
  await expect(card(page, 'Extended')).toBeVisible();
  await expect(profile.getByText('Not offered → Extended')).toBeVisible();
});
