import {
  issuedCodeSchema,
  placeMatchSchema,
  placeSchema,
  type IssuedCode,
  type Place,
  type PlaceInput,
  type PlaceMatch,
} from '@earshot/protocol';
import { noContent, type Call, type Resource } from './client';

export const myPlaces: Resource<Place[]> = {
  path: '/places',
  reply: placeSchema.array(),
  isLive: true,
};

const changes = [myPlaces];

export const savePlace = (id: string | undefined, body: PlaceInput): Call<Place> => ({
  method: id ? 'PUT' : 'POST',
  path: id ? `/places/${id}` : '/places',
  body,
  reply: placeSchema,
  changes,
});

export const removePlace = (id: string): Call<void> => ({
  method: 'DELETE',
  path: `/places/${id}`,
  changes,
  ...noContent,
});

export const createPlaceCode = (id: string): Call<IssuedCode> => ({
  method: 'POST',
  path: `/places/${id}/share`,
  reply: issuedCodeSchema,
});

export const readSharedPlace = (code: string): Call<PlaceMatch> => ({
  path: `/shared-places/${code}`,
  reply: placeMatchSchema,
});

export const watchPlacesHere: Call<void> = {
  method: 'POST',
  path: '/me/places-phone',
  changes,
  ...noContent,
};
