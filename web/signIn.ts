import './base.css';

import { Link2Off, Smartphone } from 'lucide';
import { auth } from '../src/i18n/en/auth';
import { getElement, setIcon, setText, setTone } from './dom';
import { applyTheme } from './theme';

// This page opens only where the app did not take the link. It sends no request, so the token stays unused.
const token = new URLSearchParams(location.search).get('token');
const text = auth.page;

applyTheme();
setIcon('icon', token ? Smartphone : Link2Off);
setTone('icon', token ? 'primary' : 'warning');
setText('title', token ? text.title : text.incompleteTitle);
setText('message', token ? text.message : text.incompleteMessage);

if (token) {
  setText('open', text.open);
  getElement('open').setAttribute(
    'href',
    `dapple://sign-in?${new URLSearchParams({ token })}`,
  );
  setText('code-title', text.codeTitle);
  setText('code-message', text.codeMessage);
  getElement('code').hidden = false;
}
