species:
  - id: 275
    latin: Chamaedaphne calyculata
    name: Leatherleaf
    other_names: [Cassandra]
    synonyms: [Cassandra calyculata]
    states: CT DE IA IL IN MA MD ME MI MN NC NH NJ NY OH PA RI SC VT WI
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1, 5], spread: 1.8, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [0.5, 2], outline: [oblong, elliptic, oblanceolate], ratio: 2.8, margin: [entire, fine], tip: [acute, round], base: wedge, veins: faint, stalk: 0.06, color: green, underside: [rusty, pale], autumn: red-brown}
    flower: {color: white, type: urn, size_in: 0.25, cluster: raceme, petals: 5, count: 10, posture: hanging}
    fruit: {type: capsule, color: [brown, red-brown], size_in: 0.16, ratio: 0.8, cluster: raceme, parts: 5, details: [beaked, calyx], posture: hanging}
    bark: {color: red-brown, twig: tan}
    account:
      look_for: Dull, scurfy leaves that point upward and shrink toward the tip of each arching twig, in knee-high bog thickets.
      description: The most abundant shrub of northern bogs, covering acres with a level growth that is olive in summer and russet in winter. Its interlacing stems push out over open water and form the framework of the floating mat.
      size: Mostly 1 to 3 ft tall, up to 5 ft along shores.
      leaves: Alternate, tough and ½ to 2 in long, smooth-edged or very faintly toothed. Tiny round scales speckle both sides and make the lower one rusty.
      flowers: Narrow white urns ¼ in long, hanging in a single row, one below each small upper leaf, from April to June.
      fruit: A flattened five-parted capsule less than ¼ in wide, with a threadlike style, lasting through winter.
      bark: Coppery brown, splitting into fine shreds.
      twigs: Wiry and tan, scaly and minutely hairy in their first year.
      habitat: Sphagnum bogs, peaty lake edges, pine barrens swales and Carolina pocosins.
    similar:
      Myrica gale: Aromatic deciduous leaves are toothed only at the tip, and the flowers are catkins.
      Kalmia angustifolia: Drooping leaves are in threes and have no scales.
      Rhododendron groenlandicum: Leaves have strongly rolled edges and thick wool beneath.
