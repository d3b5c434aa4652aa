shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: entire, veins: looping, stalk: 0.1, autumn: yellow, scent: strong}
  flower: {color: [yellow, yellow-green], type: star, size_in: 0.22, cluster: axil, petals: 6, details: bare-twig}
  fruit: {type: berry, color: red, cluster: axil}
species:
  - id: 571
    latin: Lindera benzoin
    name: Spicebush
    other_names: [Northern spicebush, Common spicebush, Benjamin bush]
    synonyms: [Benzoin aestivale]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WV
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [5, 15], spread: 1.15}
    leaf: {length_in: [2.5, 6], outline: [obovate, elliptic], ratio: 2.1, tip: [taper, acute], base: wedge, color: green, underside: [pale, green, hairy]}
    fruit: {size_in: 0.4, ratio: 1.4}
    bark: {type: lenticelled, color: gray-brown, twig: green}
    account:
      look_for: Smooth-edged leaves with a lemony, spicy smell, on speckled stems with yellow spring tufts or glossy red berries.
      description: A broad, graceful shrub that fills damp woods with a yellow haze before anything else has leafed out. Deer avoid it, so it may form the entire understory. A leaf folded over lengthwise often hides an eye-spotted spicebush swallowtail caterpillar.
      size: From 5 to 15 ft tall, with several spreading stems.
      leaves: Alternate, thin and 2½ to 6 in long, widest above the middle, with much smaller, rounder ones at the base of each shoot. The paler underside may be downy on the veins. In fall the whole bush is clear yellow.
      flowers: Tiny and greenish yellow, in stalkless bunches along bare twigs in March and April.
      fruit: Oval, scarlet and nearly ½ in long, on female plants from late August, soon taken by thrushes.
      bark: Brownish gray, roughened by pale corky dots.
      twigs: Slim and olive green, with pairs of round flower buds in winter.
      habitat: Floodplains, stream sides, seeps and rich wooded slopes.
    similar:
      Sassafras albidum: Some leaves are lobed, and the fruit is dark blue on a red stalk.
      Asimina triloba: Leaves are twice as long and smell of green pepper.
      Ilex verticillata: Has toothed, scentless leaves and round berries that last into winter.
  - id: 572
    latin: Lindera melissifolia
    name: Pondberry
    other_names: [Southern spicebush]
    synonyms: [Benzoin melissifolium]
    states: AL AR FL GA LA MO MS NC SC
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: thicket, height_ft: [1.5, 6], spread: 1.4, density: sparse}
    leaf: {length_in: [2, 6], outline: [ovate, elliptic], ratio: 2.5, tip: [acute, taper], base: round, color: green, underside: [hairy, green], details: drooping}
    fruit: {size_in: 0.45, ratio: 1.3, details: stalked}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A waist-high colony of thin stems with drooping, sassafras-scented leaves beside a seasonal pond.
      description: This federally endangered shrub has lost most of its habitat to drainage and clearing, and has not been seen in Florida or Louisiana for generations. It spreads by runners, and many colonies are all one sex and set no fruit.
      size: Stems are 1½ to 6 ft tall and little branched.
      leaves: Alternate, limp and 2 to 6 in long, rounded at the base, with fine hairs and a clear net of veins beneath.
      flowers: Pale yellow, in small clusters before the leaves in February and March.
      fruit: Bright red and almost ½ in long in fall, on stout stalks that stay after the fruit is gone.
      bark: Grayish brown, with scattered pores.
      twigs: Greenish and downy when young.
      habitat: Bottomland hardwood depressions, sand ponds and limesinks that flood in winter.
    similar:
      Lindera benzoin: A taller bush whose leaves are held flat and taper to the base.
      Litsea aestivalis: Has zigzag twigs and narrow leaves only about an inch long.
