# From the repository's root: docker build -f deploy/Dockerfile -t lotwarden .
ARG NODE_VERSION=22

FROM node:${NODE_VERSION}-bookworm AS build
WORKDIR /source
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
# Packing installs the build tools and builds both web apps.
RUN npm pack \
  && mkdir /lotwarden \
  && tar -xzf lotwarden-*.tgz -C /lotwarden --strip-components=1
# The image gets the server's libraries alone, at the lock file's versions.
RUN npm ci --omit=dev --workspaces=false --ignore-scripts \
  && npm rebuild better-sqlite3 \
  && mv node_modules /lotwarden/

FROM node:${NODE_VERSION}-bookworm-slim
COPY --from=build /lotwarden /lotwarden
RUN ln -s /lotwarden/server/cli/lotwarden.js /usr/local/bin/lotwarden \
  && install -d -o node -g node /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3001 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3001
HEALTHCHECK --interval=15s --timeout=10s --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:3001/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["lotwarden", "start"]
