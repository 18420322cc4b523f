import { accountArea } from './accountScreens';
import { authArea } from './authScreens';
import { configuratorArea } from './configuratorScreens';
import { documentsArea } from './documentsScreens';
import { orderArea } from './orderScreens';
import { paymentArea } from './paymentScreens';
import { quoteArea } from './quoteScreens';
import { shopArea } from './shopScreens';
import { showroomArea } from './showroomScreens';
import { testDriveArea } from './testDriveScreens';
import { videosArea } from './videosScreens';

export const areas = [
  showroomArea,
  configuratorArea,
  videosArea,
  quoteArea,
  orderArea,
  paymentArea,
  documentsArea,
  testDriveArea,
  shopArea,
  accountArea,
  authArea,
];
