import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { storable } from './storable';

const formFields = z.record(z.string(), z.string().optional()).catch({});

/** The text fields of a submitted form. A malformed body has no fields. */
export const readForm = (request: FastifyRequest) => formFields.parse(storable(request.body));
