import { en as accountEn } from './account/en';
import { ja as accountJa } from './account/ja';
import { en as authEn } from './auth/en';
import { ja as authJa } from './auth/ja';
import { en as commonEn } from './common/en';
import { ja as commonJa } from './common/ja';
import { en as configuratorEn } from './configurator/en';
import { ja as configuratorJa } from './configurator/ja';
import { en as documentsEn } from './documents/en';
import { ja as documentsJa } from './documents/ja';
import { en as orderEn } from './order/en';
import { ja as orderJa } from './order/ja';
import { en as paymentEn } from './payment/en';
import { ja as paymentJa } from './payment/ja';
import { en as quoteEn } from './quote/en';
import { ja as quoteJa } from './quote/ja';
import { en as shopEn } from './shop/en';
import { ja as shopJa } from './shop/ja';
import { en as showroomEn } from './showroom/en';
import { ja as showroomJa } from './showroom/ja';
import { en as testDriveEn } from './testDrive/en';
import { ja as testDriveJa } from './testDrive/ja';
import { en as videosEn } from './videos/en';
import { ja as videosJa } from './videos/ja';

export const en = {
  common: commonEn,
  showroom: showroomEn,
  configurator: configuratorEn,
  videos: videosEn,
  quote: quoteEn,
  order: orderEn,
  payment: paymentEn,
  documents: documentsEn,
  testDrive: testDriveEn,
  shop: shopEn,
  account: accountEn,
  auth: authEn,
};

export const ja: typeof en = {
  common: commonJa,
  showroom: showroomJa,
  configurator: configuratorJa,
  videos: videosJa,
  quote: quoteJa,
  order: orderJa,
  payment: paymentJa,
  documents: documentsJa,
  testDrive: testDriveJa,
  shop: shopJa,
  account: accountJa,
  auth: authJa,
};
