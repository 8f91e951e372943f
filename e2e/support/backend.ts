import type { APIRequestContext } from '@playwright/test';

import { SERVER_URLS } from './environment';

const { apiUrl, fixtureUrl } = SERVER_URLS;

/** Controls the real server and the fixture server that it ingests. */
export class Backend {
  constructor(private readonly request: APIRequestContext) {}

  /** Deletes all data, and starts the clocks and fixtures again at `time`. */
  async resetState(time = new Date()) {
    await this.callApi('POST', '/dev/reset');
    await this.setClock(time);
    await this.callFixtures('POST', '/control/reset');
  }

  async setClock(time: Date) {
    await this.callApi('PUT', '/dev/clock', { time });
    await this.callFixtures('PUT', '/control/clock', { time });
  }

  /** Polls the sources whose id starts with `prefix`, whether or not they are due. */
  async pollSources(prefix = '') {
    await this.callApi('POST', `/dev/polls?prefix=${prefix}`);
  }

  async runJob(name: string) {
    await this.callApi('POST', `/dev/jobs/${name}`);
  }

  callApi(method: string, path: string, data?: object) {
    return this.sendRequest(method, `${apiUrl}${path}`, data);
  }

  callFixtures(method: string, path: string, data?: object) {
    return this.sendRequest(method, `${fixtureUrl}${path}`, data);
  }

  private async sendRequest(method: string, url: string, data?: object) {
    const response = await this.request.fetch(url, {
      method,
      data,
      failOnStatusCode: true,
      timeout: 90_000,
    });
    return response.status() === 204 ? undefined : response.json();
  }
}
