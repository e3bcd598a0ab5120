import { defineScene } from '../support/scenes';

defineScene('failure-database', { url: '/?failure=database' });
defineScene('failure-query', { url: '/set-lists?failure=query' });
defineScene('failure-render', { url: '/shows/new?failure=render' });
