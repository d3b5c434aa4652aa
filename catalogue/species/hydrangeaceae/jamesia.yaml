species:
  - id: 528
    latin: Jamesia americana
    name: Cliffbush
    other_names: [Waxflower, Fivepetal cliffbush]
    synonyms: [Edwinia americana]
    states: AZ CA CO NM NV UT WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1, 7], spread: 1.2}
    leaf: {type: simple, arrangement: opposite, persistence: deciduous, length_in: [0.75, 3], outline: [ovate, elliptic], ratio: 1.45, margin: [toothed, scalloped], tip: [acute, round], base: wedge, veins: straight, stalk: 0.25, color: green, underside: [white-felt, hairy], autumn: red}
    flower: {color: [white, pink], type: open, size_in: 0.6, cluster: head, petals: 5, count: 18}
    fruit: {type: capsule, color: [brown, tan], size_in: 0.2, cluster: head, details: [beaked, calyx]}
    bark: {type: peeling, color: red-brown, twig: tan}
    account:
      look_for: Paired, velvety, deeply veined leaves and waxy white flowers on a shrub wedged into a granite crack.
      description: A familiar sight along canyon trails in the southern Rockies, where it seems to grow from solid rock. Plants in the Sierra Nevada and Great Basin are dwarfed and pink-flowered. It is named for Edwin James, botanist of the 1820 Long expedition.
      size: From 1 to 7 ft tall, often flattened against the cliff.
      leaves: Opposite, oval and evenly toothed, ¾ to 3 in long, white-woolly beneath. They turn rose and deep red.
      flowers: Lightly scented, five-petaled and a little over ½ in wide, in rounded clusters from May to August.
      fruit: A capsule under ¼ in long, tipped by three to five slender points.
      bark: Reddish brown to gray, coming off in long papery shreds.
      twigs: Softly hairy at first and peeling by the second year.
      habitat: Cliffs, boulder fields and canyon sides from about 5,500 to 12,000 ft.
    similar:
      Holodiscus discolor: Leaves are alternate, and the tiny flowers form feathery plumes.
      Physocarpus monogynus: Has alternate, lobed leaves like a currant's.
      Philadelphus microphyllus: Has small untoothed leaves and four petals.
