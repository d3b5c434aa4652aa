species:
  - id: 974
    latin: Symplocos tinctoria
    name: Horse sugar
    other_names: [Sweetleaf, Common sweetleaf, Horsesugar]
    states: AL AR DE FL GA LA MD MS NC OK SC TN TX VA
    frequency: occasional
    plant: {habit: [tree, shrub], form: oval, height_ft: [7, 50], spread: 0.6, density: sparse}
    leaf: {type: simple, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [2, 6], outline: [elliptic, oblong, oblanceolate], ratio: 2.7, margin: [entire, fine, wavy], tip: [acute, taper], base: wedge, veins: looping, stalk: 0.1, color: dark, underside: [hairy, pale], details: [clustered, drooping]}
    flower: {color: [cream, yellow, white], type: brush, size_in: 0.9, cluster: axil, details: [bare-twig, long-stamens]}
    fruit: {type: berry, also: dry, color: [brown, green, orange], size_in: 0.42, ratio: 2.1, cluster: axil, count: 4, details: crown}
    bark: {type: smooth, color: gray, twig: gray-brown}
    account:
      look_for: Drooping, laurel-like leaves with a yellow midrib, and creamy puffballs of bloom pressed along the twigs in early spring.
      description: An open-crowned understory shrub or small tree that keeps its foliage, increasingly purple and tattered, until about flowering time. Deer and horses browse it eagerly. The leaves and bark once supplied a yellow dye, and new shoots often carry pale, fleshy galls.
      size: Usually 7 to 20 ft tall, exceptionally 50 ft, with branches that curve upward.
      leaves: Alternate, slightly leathery and 2 to 6 in long, widest at or beyond the middle, on a short yellow stalk. They are smooth-edged or obscurely toothed, shiny above and finely hairy on the paler underside.
      flowers: Cream to yellow, fragrant and crowded with orange-tipped stamens, 6 to 14 together in stalkless balls about 1 in wide on last year's wood from March to May.
      fruit: A dryish cylinder nearly ½ in long, green turning orange-brown in late summer. It keeps tiny sepals at the tip and holds one hard stone.
      bark: Gray with a pinkish cast, developing warts and shallow vertical splits.
      twigs: Stout, with chambered pith and a pointed end bud up to ½ in long whose scales are fringed with hairs.
      habitat: Moist sandy woods, ravines and swamp edges, and also dry Blue Ridge slopes.
    similar:
      Kalmia latifolia: Stiffer leaves are hairless, and the bark is reddish and shreddy.
      Persea palustris: Leaves are strongly aromatic, and the dark blue fruit is long-stalked.
      Cartrema americanum: Its leathery leaves are opposite.
