shared:
  leaf: {type: simple, arrangement: opposite}
  flower: {color: white, type: tube, size_in: 0.14, cluster: spike, petals: 4, posture: erect}
  fruit: {type: nutlets, color: [tan, brown], size_in: 0.08, cluster: spike, details: [calyx, hairy]}
species:
  - id: 993
    latin: Aloysia gratissima
    name: Whitebrush
    other_names: [Beebrush, Common beebrush, Jazminillo]
    synonyms: [Aloysia lycioides, Lippia lycioides]
    states: AZ NM TX
    frequency: common
    caution:
      animals: The foliage is poisonous to horses, mules and burros.
    plant: {habit: shrub, form: thicket, height_ft: [3, 15], spread: 1, density: sparse, thorns: sometimes}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.25, 1], outline: [oblong, elliptic, lance], ratio: 3, margin: [entire, toothed], tip: [round, acute], base: wedge, veins: faint, stalk: 0.06, color: green, underside: [pale, hairy], scent: faint, details: clustered}
    flower: {color: [white, lavender]}
    bark: {color: light-gray, twig: light-gray}
    account:
      look_for: Slim spikes of tiny white flowers that fill the air with vanilla a few days after rain.
      description: A thin, twiggy shrub that looks half dead in dry weather and revives with every good shower. On deep soil it forms thickets that shelter quail and javelinas, and bees work it from dawn to dusk.
      size: Usually 3 to 10 ft tall, rarely 15 ft, with many slender stems.
      leaves: Opposite, often with smaller ones bunched at their bases, ¼ to 1 in long, smooth-edged or with a few teeth.
      flowers: White or violet-tinged, in loose spikes 1 to 3 in long, repeatedly from March to November.
      fruit: Two minute nutlets enclosed in a bristly husk.
      bark: Pale gray, splitting in thin strips over yellow wood.
      twigs: Brittle, squarish and sometimes sharp at the tip.
      habitat: Draws, limestone hills, fencerows and desert grassland.
    similar:
      Aloysia wrightii: Has rounded, wrinkled, evenly scalloped leaves with a strong herbal smell.
      Forestiera angustifolia: Its narrow paired leaves are hairless and scentless, and it bears black berries.
  - id: 994
    latin: Aloysia wrightii
    name: Oreganillo
    other_names: [Wright's beebrush, Wright's lippia]
    synonyms: [Lippia wrightii]
    states: AZ CA NM NV TX UT
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [2, 6], spread: 1.1, density: sparse}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.2, 0.75], outline: [ovate, round], ratio: 1.25, margin: [scalloped, toothed], tip: round, base: round, stalk: 0.15, color: gray-green, underside: [white-felt, hairy], scent: strong}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Tiny, round, wrinkled leaves with scalloped edges and an oregano scent, paired on threadlike twigs.
      description: An airy, rounded shrub that is easily mistaken for a mint. At low elevations it keeps to north slopes and the shade of boulders. It sheds most of its foliage in drought and is at its best after the summer rains.
      size: About 2 to 6 ft tall and as wide.
      leaves: Opposite and up to ¾ in long, with deeply sunken veins above and a gray felt below.
      flowers: Very small, white and sweet-smelling, packed in woolly spikes 1 to 2½ in long from spring to October.
      fruit: A pair of tiny nutlets inside each fuzzy, dried flower base.
      bark: Grayish tan, shredding into fine fibers.
      twigs: Four-angled, straw-colored and easily snapped.
      habitat: Rocky slopes, canyons and arroyos, often on limestone, from about 1,500 to 6,500 ft.
    similar:
      Aloysia gratissima: Is taller, with narrow, mostly untoothed leaves.
      Condea emoryi: Has whiter, woollier leaves that smell of lavender, and violet flowers in small clusters.
