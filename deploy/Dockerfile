# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:24-slim AS sources
WORKDIR /app
COPY . .

FROM sources AS build
RUN npm ci --ignore-scripts --workspace server && npm run build

FROM sources AS libraries
RUN npm ci --ignore-scripts --workspace server --omit dev

FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0
WORKDIR /app/server
COPY --from=libraries /app/node_modules /app/node_modules
COPY --from=libraries /app/server .
COPY --from=build /app/server/dist dist
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then(reply => process.exit(reply.ok ? 0 : 1))"]
# With no ceiling, V8 lets garbage pile up to several times what is in use.
CMD ["node", "--enable-source-maps", "--max-old-space-size=1024", "dist/main.js"]
