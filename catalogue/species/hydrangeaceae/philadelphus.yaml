shared:
  leaf: {type: simple, arrangement: opposite, persistence: deciduous, veins: three, base: round, stalk: 0.1, color: green, autumn: yellow}
  flower: {color: white, type: open, petals: 4, eye: yellow}
  fruit: {type: capsule, color: [brown, tan], parts: 4, details: crown}
species:
  - id: 529
    latin: Philadelphus hirsutus
    name: Hairy mock orange
    other_names: [Streambank mock orange, Cumberland mock orange]
    states: AL AR GA KY MS NC SC TN VA
    frequency: scarce
    plant: {habit: shrub, form: arching, height_ft: [2, 8], spread: 1.3, density: sparse}
    leaf: {length_in: [0.75, 3], outline: [ovate, lance, elliptic], ratio: 2, margin: [toothed, fine, coarse, entire], tip: [taper, acute], underside: [hairy, pale]}
    flower: {size_in: 1, count: 3}
    fruit: {size_in: 0.22}
    bark: {type: peeling, color: red-brown, twig: red-brown}
    account:
      look_for: Four-petaled white flowers and paired, sharply toothed leaves that are gray-hairy beneath, on a rock ledge.
      description: A thin, sprawling shrub whose branches trail down cliff faces in the southern Appalachians and Cumberland Plateau. It seldom grows far from exposed, lime-rich rock, and is hard to pick out once the petals have dropped.
      size: About 2 to 8 ft tall, spreading wider.
      leaves: Opposite, egg-shaped and ¾ to 3 in long, usually toothed and scratchy on top, with three main veins from near the base.
      flowers: Roughly 1 in wide with little scent, one to three on each short side shoot from April to June.
      fruit: A top-shaped capsule under ¼ in long, ringed by four hairy sepals.
      bark: Reddish brown, shredding in thin strips.
      twigs: Bristly when young, with buds in plain view at the leaf bases.
      habitat: Limestone and sandstone bluffs, rocky woods and river gorges.
    similar:
      Philadelphus inodorus: Has nearly hairless, barely toothed leaves and flowers twice as wide.
      Hydrangea arborescens: Leaves are much larger and long-stalked, with flat heads of tiny flowers.
  - id: 530
    latin: Philadelphus inodorus
    name: Scentless mock orange
    other_names: [Appalachian mock orange]
    synonyms: [Philadelphus grandiflorus]
    states: AL FL GA KY MS NC SC TN VA
    frequency: occasional
    plant: {habit: shrub, form: arching, height_ft: [3, 12], spread: 1}
    leaf: {length_in: [1.5, 4], outline: [ovate, elliptic], ratio: 1.9, margin: [entire, toothed, fine], tip: [taper, acute], color: dark, underside: green}
    flower: {size_in: 1.9, count: 3}
    fruit: {size_in: 0.45, ratio: 1.4}
    bark: {type: peeling, color: gray-brown, inner: cinnamon, twig: red-brown}
    account:
      look_for: Large, squarish, pure white flowers with no perfume, on arching stems with smooth paired leaves.
      description: A fountain-shaped shrub that can be taken for a dogwood across a river in spring. It has long been planted and lingers at old house sites, along with a European mock orange that differs in its strong fragrance and longer clusters.
      size: From 3 to 12 ft tall, with many stems.
      leaves: Opposite, 1½ to 4 in long and almost hairless, smooth-edged or with a few small, widely spaced teeth.
      flowers: Up to 2 in or so across, with four overlapping petals and a mass of yellow stamens, alone or in threes from April to June.
      fruit: A pointed, woody capsule nearly ½ in long that opens in quarters.
      bark: Chestnut to gray, flaking away over an orange-brown layer.
      twigs: Hairless and reddish, with white pith and buds hidden under the leaf scars.
      habitat: River bluffs, stream banks and rich rocky woods.
    similar:
      Philadelphus hirsutus: Twigs and leaves are hairy, and the flowers are only an inch wide.
      Cornus florida: A tree whose four white bracts are notched, with red berries in fall.
  - id: 531
    latin: Philadelphus lewisii
    name: Lewis's mock orange
    other_names: [Syringa, Wild mock orange, Western mock orange]
    synonyms: [Philadelphus californicus, Philadelphus gordonianus]
    states: CA ID MT OR WA
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [4, 12], spread: 0.9}
    leaf: {length_in: [1, 3.5], outline: [ovate, elliptic], ratio: 1.8, margin: [toothed, entire], tip: acute, color: light, underside: [green, hairy]}
    flower: {size_in: 1.4, cluster: raceme, count: 7}
    fruit: {size_in: 0.35, ratio: 1.6, cluster: raceme}
    bark: {type: peeling, color: gray-brown, twig: red-brown}
    account:
      look_for: Masses of four-petaled white flowers whose orange-blossom scent carries along a canyon in June.
      description: Idaho's state flower, collected by Meriwether Lewis in 1806. It is a loose, tall shrub in coastal woods and a compact one on dry inland talus. Some plants have little scent. Its straight, hard shoots were used for arrows and combs.
      size: From 4 to 12 ft tall, the older branches arching outward.
      leaves: Opposite, light green and 1 to 3½ in long, with three main veins. Those on young shoots have a few coarse teeth; others may have none.
      flowers: Between 1 and 2 in wide, with many yellow stamens, in clusters of 3 to 15 from May to July.
      fruit: An oval, woody capsule about ⅓ in long, splitting four ways and staying through winter.
      bark: Brown to gray, cracking crosswise and falling in flakes.
      twigs: Slender, paired and chestnut red.
      habitat: Stream sides, cliffs, rocky slopes and forest edges, to about 7,000 ft.
    similar:
      Holodiscus discolor: Has alternate, shallowly lobed leaves and drooping plumes of tiny flowers.
      Amelanchier alnifolia: Has alternate leaves, five narrow petals and purple berries.
      Symphoricarpos albus: A lower shrub with blunt leaves, small pink bells and white berries.
  - id: 532
    latin: Philadelphus microphyllus
    name: Littleleaf mock orange
    other_names: [Desert mock orange]
    synonyms: [Philadelphus argenteus, Philadelphus occidentalis]
    states: AZ CA CO NM NV TX UT WY
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [2, 7], spread: 1.1}
    leaf: {length_in: [0.35, 1.4], outline: [elliptic, lance, ovate], ratio: 2.7, margin: entire, tip: [acute, round], base: wedge, color: gray-green, underside: [hairy, pale]}
    flower: {size_in: 0.9}
    fruit: {size_in: 0.27}
    bark: {type: peeling, color: gray, inner: tan, twig: red-brown}
    account:
      look_for: Tiny paired leaves and sweet-scented, cross-shaped white flowers on a twiggy shrub among rocks.
      description: The mock orange of the dry interior mountains, fine-textured and usually tucked against a cliff where runoff gathers. Its perfume is often compared to pineapple or grape. Hairiness varies greatly from one range to the next.
      size: Mostly 2 to 4 ft tall, at times 7 ft.
      leaves: Opposite and untoothed, about ⅓ to 1⅓ in long, faintly three-veined, with flat-lying hairs that make the underside pale.
      flowers: Just under 1 in wide, usually single at the ends of short shoots, from May to August.
      fruit: A roundish capsule about ¼ in long, belted by the remains of the sepals.
      bark: Reddish at first, peeling to leave straw-colored or gray stems.
      twigs: Thin, stiff and set in opposite pairs.
      habitat: Canyon walls and stony slopes in pinyon, oak and pine country, from 4,000 to 10,000 ft.
    similar:
      Fendlera rupicola: Blooms earlier, with stalked petals, only eight stamens and longer capsules.
      Symphoricarpos rotundifolius: Has rounder leaves, pink tubular flowers and white berries.
