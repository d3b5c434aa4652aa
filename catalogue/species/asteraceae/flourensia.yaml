species:
  - id: 104
    latin: Flourensia cernua
    name: Tarbush
    other_names: [American tarwort, Hojasé, Varnishbush]
    states: AZ NM TX
    frequency: common
    caution:
      poison: The flower heads and ripe fruit are poisonous and have killed sheep and goats.
    plant: {habit: shrub, form: bushy, height_ft: [2, 7], spread: 1.2, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [0.4, 1.5], outline: [elliptic, ovate], ratio: 2, margin: [entire, wavy], tip: acute, base: wedge, stalk: 0.1, color: green, underside: green, scent: strong, details: glossy}
    flower: {color: yellow, type: brush, size_in: 0.4, cluster: axil, posture: hanging}
    fruit: {type: nutlets, color: [tan, white], size_in: 0.25, cluster: head, posture: hanging, details: hairy}
    bark: {color: dark-gray, twig: tan}
    account:
      look_for: A black-stemmed desert shrub with small, sticky oval leaves that smell like tar.
      description: Tarbush is a marker of the Chihuahuan Desert, where it shares the plains with creosote bush but favors deeper, finer soil. It has spread widely into former grassland. In a cold or dry winter the leaves turn brown, often clinging until new growth starts.
      size: Usually 2 to 4 ft tall, occasionally 7 ft, densely branched from the base.
      leaves: Alternate, thick and about ½ to 1 in long or rarely 1½ in, pointed at both ends, with smooth or slightly wavy edges.
      flowers: Nodding, rayless yellow heads under ½ in long, scattered along leafy shoots from September to December.
      fruit: Flattened, shaggy-haired seeds about ¼ in long, held in the drooping heads.
      bark: Dark gray to nearly black.
      twigs: Slender, tan and coated with resin.
      habitat: Limy flats, clay swales and low slopes at about 2,500 to 6,000 ft.
    similar:
      Larrea tridentata: Leaves are opposite and two-parted, and the flowers have five petals.
      Leucophyllum frutescens: Has silver-felted leaves and purple flowers.
