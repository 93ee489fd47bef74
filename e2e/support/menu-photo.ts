import type { AppDriver } from './app-driver';

const MENU_LINES = [
  ['Flat white', '4.80'],
  ['Long black', '5.00'],
  ['Sticky chai', '6.50'],
  ['Iced latte', '7.00'],
  ['Orange juice', '8.50'],
  ['Soup of the day', 'ask us'],
  ['Croissant', '6.20'],
  ['Muffin', '5.80'],
];

/** Runs in the page. Returns a menu lying on a table, as a base64 PNG. */
function drawMenuPhoto(lines: string[][]): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#6B4A32';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(450, 600);
  context.rotate(-0.02);
  context.fillStyle = '#F7F1E4';
  context.fillRect(-390, -540, 780, 1080);
  context.fillStyle = '#2B2620';
  context.textAlign = 'center';
  context.font = 'bold 60px serif';
  context.fillText('Wattle Street Café', 0, -400);
  context.font = '44px serif';
  lines.forEach(([name, price], index) => {
    const y = -250 + index * 96;
    context.textAlign = 'left';
    context.fillText(name, -310, y);
    context.textAlign = 'right';
    context.fillText(price, 310, y);
  });
  return canvas.toDataURL().split(',')[1];
}

/** Presses "Take photo" and gives the file chooser a drawn menu. */
export async function takeMenuPhoto(app: AppDriver) {
  const buffer = Buffer.from(await app.page.evaluate(drawMenuPhoto, MENU_LINES), 'base64');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Take photo');
  await (await fileChooser).setFiles({ name: 'menu.png', mimeType: 'image/png', buffer });
}
