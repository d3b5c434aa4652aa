shared:
  leaf: {type: heath, arrangement: alternate, persistence: evergreen, outline: linear, margin: [entire, fine], tip: [round, acute], stalk: 0, underside: green, details: [rolled, glossy]}
  fruit: {type: capsule, color: [brown, red-brown], size_in: 0.14, posture: erect, parts: 5, details: stalked}
species:
  - id: 304
    latin: Phyllodoce breweri
    name: Brewer's mountain heather
    other_names: [Purple mountainheath, Red mountain heather, Purple mountain heather]
    states: CA NV
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.3, 1.3], spread: 2.8, density: dense}
    leaf: {length_in: [0.25, 0.75], ratio: 8, color: green}
    flower: {color: [magenta, pink, purple], type: cup, size_in: 0.38, cluster: raceme, petals: 5, count: 12, posture: erect, details: long-stamens}
    fruit: {cluster: raceme}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Low, firlike shoots topped with rose-purple cups whose long stamens stick far out.
      description: The heather that rims High Sierra lakes, forming ankle-deep banks between the granite and the water. It is named for William Brewer, botanist of the first California geological survey, and often grows with Labrador tea and white heather.
      size: About 4 to 15 in tall, in loose, spreading patches.
      leaves: Blunt, glossy needles ¼ to ¾ in long, closely spiraled around the stem, with the edges turned under.
      flowers: Open bowls about ⅜ in wide, cut halfway into 5 lobes, in showy clusters from June to August.
      fruit: A round, five-parted capsule about ⅛ in wide on a slender, glandular stalk.
      bark: Grayish brown on reclining stems flattened by snow.
      twigs: Upturned, slightly sticky when young, and bumpy where needles have fallen.
      habitat: Moist, rocky subalpine slopes and meadow edges, from about 6,000 to 12,000 ft.
    similar:
      Phyllodoce empetriformis: Nodding, shallowly lobed bells hide their stamens; in California it keeps to the far north.
      Kalmia microphylla: Has broader, paired leaves that are whitish beneath.
  - id: 305
    latin: Phyllodoce empetriformis
    name: Pink mountain heather
    other_names: [Pink mountainheath, Red mountain heather]
    states: AZ CA ID MT OR WA WY
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.3, 1.5], spread: 3.2, density: dense}
    leaf: {length_in: [0.25, 0.6], ratio: 7, color: dark}
    flower: {color: [pink, magenta], type: bell, size_in: 0.28, cluster: umbel, petals: 5, count: 8, posture: hanging}
    fruit: {cluster: umbel}
    bark: {color: brown, twig: red-brown}
    account:
      look_for: Clusters of nodding rose-pink bells over a dense mat of short evergreen needles, near treeline.
      description: This dwarf shrub colors whole basins in the Cascades, Olympics and northern Rockies for a few weeks after the snow goes. Its mats can be very old, and a shortcut trodden through them leaves a lasting scar.
      size: Usually 4 to 12 in tall, at most 18 in, and many feet across.
      leaves: Alternate and crowded like a bottlebrush, ¼ in to a little over ½ in long, each with a groove on the lower side.
      flowers: About ¼ in long, with 5 tiny rolled-back lobes and only the style protruding, on red stalks from late June to August.
      fruit: A small globe about ⅛ in wide that stands erect and splits from the top.
      bark: Brown and roughened by peglike leaf bases.
      twigs: Finely glandular-hairy in their first summer, then bald.
      habitat: Subalpine parkland, snowbeds and moist alpine slopes on acid soil.
    similar:
      Empetrum nigrum: Needles are shorter and plumper, with inconspicuous flowers and black berries.
      Cassiope mertensiana: Scalelike leaves are pressed into square cords, and the bells are white.
