import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { ballot, newBallot, newVote, vote } from './schema';

export const listVotes = endpoint({
  method: 'GET',
  path: '/votes',
  summary: 'List the votes, with counts up to two seconds old',
  access: 'view',
  answer: z.array(vote),
});

export const getVote = endpoint({
  method: 'GET',
  path: '/votes/:id',
  summary: 'Read a vote with its current counts',
  access: 'view',
  answer: vote,
});

export const openVote = endpoint({
  method: 'POST',
  path: '/votes',
  summary: 'Open a vote; only an admin makes its results live',
  access: 'openVotes',
  body: newVote,
  answer: vote,
});

export const castBallot = endpoint({
  method: 'POST',
  path: '/votes/:id/ballots',
  summary: 'Cast or change your ballot on one PNM',
  access: 'castBallots',
  body: newBallot,
  answer: ballot,
});

export const closeVote = endpoint({
  method: 'POST',
  path: '/votes/:id/close',
  summary: 'Close a vote and apply its outcome, once',
  access: 'closeVotes',
  answer: vote,
});
