shared:
  leaf: {type: [simple, mitten, palmate-lobed], arrangement: alternate, persistence: deciduous, margin: [toothed, coarse], tip: [taper, acute], veins: three, lobes: [2, 5], lobe_tip: pointed, sinus: 0.5, autumn: yellow}
  flower: {color: [green, yellow-green], type: catkin, posture: hanging}
species:
  - id: 600
    latin: Morus microphylla
    name: Texas mulberry
    other_names: [Littleleaf mulberry, Mountain mulberry, Mexican mulberry]
    states: AZ NM OK TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: open, height_ft: [6, 25], spread: 1, stems: 3}
    leaf: {length_in: [0.75, 2.75], outline: [ovate, heart], ratio: 1.45, base: round, stalk: 0.25, color: dark, underside: [hairy, green]}
    flower: {size_in: 0.6}
    fruit: {type: aggregate, color: [black, red, purple], size_in: 0.5, ratio: 1.3, cluster: axil}
    bark: {type: smooth, color: light-gray, twig: gray-brown}
    account:
      look_for: Small, toothed, often lobed leaves that are sandpapery on both sides, on a scraggly canyon shrub.
      description: A mulberry scaled down for dry country, more often a leaning bush than a tree. Lobed and unlobed leaves grow together, with the most deeply cut on young shoots. Birds clear the small crop almost as soon as it colors. Red mulberry has much larger leaves that are rough only on top.
      size: Small for a mulberry, at 6 to 15 ft and sometimes 25 ft, with an open crown as wide as it is tall.
      leaves: Alternate, egg-shaped and ¾ to 2¾ in long, dull green above and paler below, with three veins from the base and a short tail at the tip. Some have 3 to 5 lobes. The downy stalk is seldom over ½ in long. They turn yellow in fall.
      flowers: Green to reddish, in catkins about ½ in long in March and April, male and female on separate plants.
      fruit: A short, beady cluster ½ in long, going from red to purple or black in late spring or early summer.
      bark: Light gray and smooth at first, becoming warty, then scaly and fissured on old trunks.
      twigs: Thin, zigzag and downy, greenish to gray-brown, with pale pores, pointed red-brown buds and milky sap.
      habitat: Limestone and volcanic hills, canyon bottoms and rocky stream sides, to about 7,200 ft.
    similar:
      Morus rubra: A larger tree with hand-sized leaves that are softly hairy beneath.
      Celtis reticulata: Its rough leaves are never lobed and have few teeth, and its bark is warty.
  - id: 601
    latin: Morus rubra
    name: Red mulberry
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD MI MN MO MS NC NE NJ NY OH OK PA RI SC SD TN TX VA VT WI WV
    frequency: occasional
    caution:
      poison: The unripe fruit and milky sap are mildly poisonous.
    plant: {habit: tree, form: spreading, height_ft: [20, 70], spread: 0.95, bare_trunk: 0.25}
    leaf: {length_in: [3, 9], outline: [ovate, heart, round], ratio: 1.3, base: heart, stalk: 0.25, color: dark, underside: hairy}
    flower: {size_in: 1.5}
    fruit: {type: aggregate, color: [purple, red, black], size_in: 1.1, ratio: 2.2, cluster: axil, posture: hanging}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: red-brown}
    account:
      look_for: Large, dull, long-tipped leaves, rough above and soft below, some of them lobed like mittens.
      description: A broad, short-trunked tree scattered through the shade of rich woods. The weedy mulberry of towns and fencerows is usually the Asian white mulberry, which has smaller, glossy, nearly hairless leaves whatever the color of its fruit. The two cross freely, and pure natives are growing scarce in the North.
      size: Generally 20 to 45 ft tall, reaching 70 ft in southern bottoms, with a trunk up to 2 ft thick.
      leaves: Alternate, saw-toothed and 3 to 9 in long, with sunken veins. Saplings often have 2 to 5 lobes, and old trees few or none. They turn pale yellow in fall.
      flowers: Greenish, in drooping catkins 1 to 2 in long that come with the leaves in April and May. The sexes are usually on separate trees.
      fruit: Like a slender blackberry, 1 to 1½ in long, darkening from red to purple-black in early summer and drawing crowds of birds.
      bark: Grayish brown, in long scaly strips that lift at the ends. Young trunks often look orange, especially when wet.
      twigs: Slightly zigzag, green and then red-brown, with milky sap and shiny, dark-edged bud scales.
      habitat: Floodplains, coves and moist wooded slopes.
    similar:
      Tilia americana: Leaves are smooth on top, lopsided and never lobed, and the sap is clear.
      Sassafras albidum: Its mitten-shaped leaves are untoothed and aromatic.
      Ulmus rubra: Its rough leaves are doubly toothed, with straight parallel veins.
