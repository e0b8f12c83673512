FROM node:26-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:26-bookworm-slim
RUN apt-get update \
  && apt-get install --yes --no-install-recommends proj-data \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/hunting-federation-*.tgz /tmp/
RUN npm install --global /tmp/hunting-federation-*.tgz \
  && npm cache clean --force \
  && install --directory --owner node /data
USER node
ENV DATA_DIR=/data PORT=3000
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["hunting-federation"]
CMD ["serve"]
