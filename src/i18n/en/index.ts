import { addresses } from './addresses';
import { auth } from './auth';
import { booking } from './booking';
import { chat } from './chat';
import { common } from './common';
import { contact } from './contact';
import { errors } from './errors';
import { home } from './home';
import { notifications } from './notifications';
import { orders } from './orders';
import { paperwork } from './paperwork';
import { profile } from './profile';
import { quote } from './quote';
import { scan } from './scan';
import { staff } from './staff';

export const en = {
  addresses,
  auth,
  booking,
  chat,
  common,
  contact,
  errors,
  home,
  notifications,
  orders,
  paperwork,
  profile,
  quote,
  scan,
  staff,
};
