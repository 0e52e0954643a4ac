import { systemState } from '../device';
import { permission } from './system';

export const photoLibrary = systemState(() => ({ takenAt: [] as number[], access: 'all' as 'all' | 'limited' }));

const access = async () => ({ ...(await permission()), accessPrivileges: photoLibrary.access });

class Query {
  times = photoLibrary.takenAt;
  private keep = (times) => Object.assign(this, { times });
  eq = () => this;
  orderBy = () => this;
  gte = (_field, least) => this.keep(this.times.filter((at) => at >= least));
  lt = (_field, end) => this.keep(this.times.filter((at) => at < end));
  offset = (count) => this.keep(this.times.slice(count));
  limit = (count) => this.keep(this.times.slice(0, count));
  exeForMetadata = async () => this.times.map((creationTime) => ({ creationTime }));
}

jest.doMock('expo-media-library', () => ({
  AssetField: {},
  MediaType: {},
  Query,
  getPermissionsAsync: access,
  requestPermissionsAsync: access,
}));
