/** Serves the exported preview in ./dist, with every route answered by index.html. */
import express from 'express';

express()
  .use(express.static('dist', { dotfiles: 'allow' }))
  .use((_request, response) => response.sendFile('index.html', { root: 'dist' }))
  .listen(Number(process.argv[2]), 'localhost');
