/** Renders an outlet's feed in its own format, and the page that an article's link opens. */
import escapeHtml from 'escape-html';

import type { Article, Outlet } from './articles';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

interface Entry {
  id: string;
  title: string;
  link: string;
  summary: string;
  date: Date;
}

export function renderFeed(outlet: Outlet, articles: Article[], siteUrl: string): string {
  const entries = articles.map((article) => ({
    id: `urn:${outlet.id}:${article.path}`,
    title: escapeHtml(article.title),
    link: escapeHtml(
      `${siteUrl}/${article.path}?headline=${encodeURIComponent(article.title)}&utm_source=feed`,
    ),
    summary: escapeHtml(article.summary ?? ''),
    date: new Date(article.publishedAt),
  }));
  const render = { atom: renderAtom, rdf: renderRdf }[outlet.format] ?? renderRss;
  return `${XML_DECLARATION}\n${render(outlet.name, entries)}`;
}

function renderRss(name: string, entries: Entry[]): string {
  const items = entries.map(
    ({ id, title, link, summary, date }) => `<item>
      <guid isPermaLink="false">${id}</guid><title>${title}</title><link>${link}</link>
      <description>${summary}</description><pubDate>${date.toUTCString()}</pubDate>
    </item>`,
  );
  return `<rss version="2.0"><channel><title>${name}</title>${items.join('')}</channel></rss>`;
}

function renderRdf(name: string, entries: Entry[]): string {
  const items = entries.map(
    ({ id, title, link, summary, date }) => `<item rdf:about="${id}">
      <title>${title}</title><link>${link}</link>
      <description>${summary}</description><dc:date>${date.toISOString()}</dc:date>
    </item>`,
  );
  return `<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"
    xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <channel><title>${name}</title></channel>${items.join('')}
  </rdf:RDF>`;
}

function renderAtom(name: string, entries: Entry[]): string {
  const items = entries.map(
    ({ id, title, link, summary, date }) => `<entry>
      <id>${id}</id><title>${title}</title><link href="${link}"/>
      <summary>${summary}</summary><updated>${date.toISOString()}</updated>
    </entry>`,
  );
  return `<feed xmlns="http://www.w3.org/2005/Atom"><title>${name}</title>${items.join('')}</feed>`;
}

export function renderArticlePage(outlet: Outlet, headline: string): string {
  const title = escapeHtml(headline);
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>
    body { max-width: 40rem; margin: auto; padding: 20px; background: #fffdf8; color: #1c1917;
      font: 18px/1.6 Georgia, serif; }
    header { padding-bottom: 12px; border-bottom: 3px double; font-size: 24px; font-weight: 700;
      text-align: center; }
    h1 { font-size: 28px; line-height: 1.2; }
    address { color: #57534e; font: 14px system-ui, sans-serif; }
  </style>
  <header>${outlet.name}</header>
  <h1>${title}</h1>
  <address>By the ${outlet.name} news desk</address>
  <p>This is a sample article. ${outlet.name} is a fictional outlet, and the event in this headline
    did not happen.</p>
  <p>With live feeds, this page is the publisher’s own report.</p>
</html>`;
}
