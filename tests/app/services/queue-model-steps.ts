// What can happen in a story of the model test.
import { outcomeOfEdits } from '@warraq/mobile/services/edits/outcome';

import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import type { RunningApp } from '../../support/run-services';
import type { Seller } from '../../support/seller';
import { storedProducts } from '../../support/stored';

export interface ModelProduct {
  id: string;
  sectionId: string;
  name: string;
  /** This phone's last price, then those that the other phone has set since. The last one counts. */
  prices: number[];
  soldOut: boolean;
  hidden: boolean;
  hasPhoto: boolean;
}

/** What the sellers have asked for so far. */
export interface Model {
  shop: { isOpen: boolean; prepNote: string };
  sections: { id: string; nameAr: string }[];
  products: ModelProduct[];
}

interface Moment extends Model {
  seller: Seller;
  app: RunningApp;
  otherPhone: RunningApp;
  /** Rises with each step, so that no name or price is used twice. */
  turn: number;
  pick: <Item>(items: Item[]) => Item | undefined;
}

type Steps = Record<string, (moment: Moment) => unknown>;

const AN_EDIT = /^(PUT|PATCH|DELETE)/;
const priceAt = (turn: number) => 250 * (turn + 2);

function newProduct(sectionId: string, turn: number, letter = 'a') {
  // The server lists products by name, so each name sorts after the last.
  const name = `Pen ${100 + turn}${letter}`;
  return { sectionId, name, price: 250, kind: 'other' } as const;
}

function modelOf(id: string, { sectionId, name, price }: ReturnType<typeof newProduct>) {
  return { id, sectionId, name, prices: [price], soldOut: false, hidden: false, hasPhoto: false };
}

function onAProduct(step: (product: ModelProduct, moment: Moment) => unknown) {
  return (moment: Moment) => {
    const product = moment.pick(moment.products);
    return product && step(product, moment);
  };
}

function changePrice(product: ModelProduct, { app, turn }: Moment) {
  product.prices = [priceAt(turn)];
  app.edits.queueProductChanges(product.id, { price: priceAt(turn) });
}

/** Only once the server has the last price, so that this one is certainly the later. */
async function repriceOnOtherPhone(product: ModelProduct, { seller, otherPhone, turn }: Moment) {
  const stored = (await storedProducts(seller)).find(({ id }) => id === product.id);
  if (stored?.price !== product.prices.at(-1)) return;
  const price = priceAt(turn) + 1_000_000;
  product.prices.push(price);
  otherPhone.edits.queueProductChanges(product.id, { price });
  await otherPhone.settled();
}

const shopAndSections: Steps = {
  flipSwitch({ app, shop }) {
    shop.isOpen = !shop.isOpen;
    app.edits.queueSwitch({ isOpen: shop.isOpen });
  },
  writeNote({ app, shop, turn }) {
    shop.prepNote = `Ready in ${turn} minutes`;
    app.edits.queueShopChanges({ prepNote: shop.prepNote });
  },
  addSection({ app, sections, turn }) {
    const nameAr = `Section ${turn}`;
    sections.push({ id: app.edits.queueNewSection({ nameAr }), nameAr });
  },
  renameSection({ app, sections, turn, pick }) {
    const section = pick(sections);
    if (!section) return;
    section.nameAr = `Renamed ${turn}`;
    app.edits.queueSectionChanges(section.id, { nameAr: section.nameAr });
  },
  reverseSections({ app, sections }) {
    app.edits.queueSectionOrder(sections.reverse().map(({ id }) => id));
  },
  deleteEmptySection({ app, sections, products }) {
    const index = sections.findIndex(({ id }) =>
      products.every(({ sectionId }) => sectionId !== id),
    );
    if (index >= 0) app.edits.queueSectionDeletion(sections.splice(index, 1)[0].id);
  },
};

const oneProduct: Steps = {
  addProduct({ app, sections, products, turn, pick }) {
    const section = pick(sections);
    if (!section) return;
    const product = newProduct(section.id, turn);
    products.push(modelOf(app.edits.queueNewProduct(product), product));
  },
  changePrice: onAProduct(changePrice),
  flipSoldOut: onAProduct((product, { app }) => {
    product.soldOut = !product.soldOut;
    app.edits.queueProductChanges(product.id, { soldOut: product.soldOut });
  }),
  moveProduct: onAProduct((product, { app, sections, pick }) => {
    product.sectionId = pick(sections)!.id;
    app.edits.queueProductChanges(product.id, { sectionId: product.sectionId });
  }),
  addPhoto: onAProduct((product, { app }) => {
    product.hasPhoto = true;
    app.edits.queueProductPhoto(product.id, app.camera.keep(tinyJpeg));
  }),
  removePhoto: onAProduct((product, { app }) => {
    product.hasPhoto = false;
    app.edits.queueProductChanges(product.id, { imageUrl: null });
  }),
  deleteProduct: onAProduct((product, { app, products }) => {
    products.splice(products.indexOf(product), 1);
    app.edits.queueProductDeletion(product.id);
  }),
};

const manyProducts: Steps = {
  addTwoProducts({ app, sections, products, turn, pick }) {
    const section = pick(sections);
    if (!section) return;
    const two = ['a', 'b'].map((letter) => newProduct(section.id, turn, letter));
    products.push(...app.edits.queueNewProducts(two).map((id, index) => modelOf(id, two[index])));
  },
  hideOrShowAll({ app, products, turn }) {
    const hidden = turn % 2 === 0;
    for (const product of products) product.hidden = hidden;
    app.edits.queueBulkProductChanges({ ids: products.map(({ id }) => id), hidden });
  },
  repriceAll({ app, products, turn }) {
    for (const product of products) product.prices = [priceAt(turn)];
    app.edits.queuePrices(products.map(({ id }) => ({ id, price: priceAt(turn) })));
  },
  keepTwoProducts({ app, products }) {
    app.edits.queueBulkProductDeletion(products.splice(2).map(({ id }) => id));
  },
};

const secondPhone: Steps = {
  repriceOnOtherPhone: onAProduct(repriceOnOtherPhone),
  bothRepriceAsAReplyIsLost: onAProduct(async (product, moment) => {
    moment.app.network.loseReply(`PATCH /products/${product.id}`);
    changePrice(product, moment);
    await outcomeOfEdits(moment.app.services, [product.id]);
    await repriceOnOtherPhone(product, moment);
  }),
};

const faults: Steps = {
  goOffline: ({ app }) => app.setAirplaneMode(true),
  goOnline: ({ app }) => app.setAirplaneMode(false),
  loseRequest: ({ app }) => app.network.loseRequest(AN_EDIT),
  loseReply: ({ app }) => app.network.loseReply(AN_EDIT),
  loseRefetch: ({ app }) => app.network.loseReply(/^GET \/(products|sections|shop)/),
  proxyAnswers: ({ app, pick }) =>
    app.network.answerAsProxy(AN_EDIT, pick([200, 401, 403, 404, 502])!),
  databaseIsAway: ({ app }) => app.network.answer(AN_EDIT, 503, { code: 'unavailable' }),
  photosFail: ({ app }) =>
    app.network.keepAnswering('POST /images', 502, { code: 'file_store_unavailable' }),
  restart: ({ app }) => app.restart(),
  mendEverything({ app }) {
    app.network.dropPlannedFaults();
    app.setAirplaneMode(true);
    app.setAirplaneMode(false);
    return app.settled();
  },
};

export const steps = {
  ...shopAndSections,
  ...oneProduct,
  ...manyProducts,
  ...secondPhone,
  ...faults,
};
