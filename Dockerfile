FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp \
  && npm install --prefix /app /tmp/chapter-recruitment-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /app /app
RUN install -d -o node -g node /data
ENV PATH=/app/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["chapter-recruitment"]
