shared:
  leaf: {type: palmate, arrangement: opposite, persistence: deciduous, margin: [fine, toothed], tip: [taper, acute], base: wedge, veins: straight}
  flower: {cluster: panicle, posture: erect, petals: 4}
  fruit: {type: husk, also: dry, parts: 3}
species:
  - id: 933
    latin: Aesculus californica
    name: California buckeye
    other_names: [California horse-chestnut]
    states: CA OR
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [12, 40], spread: 1.2, stems: 3, bare_trunk: 0.15, details: crooked}
    leaf: {length_in: [5, 10], outline: [lance, oblong, elliptic], ratio: 2.8, leaflets: [5, 7], leaflet_in: 4.5, color: green, underside: green}
    flower: {color: [white, pink], type: funnel, size_in: 0.7, count: 50, details: long-stamens}
    fruit: {color: [tan, brown, green], size_in: 2.5, ratio: 1.2, parts: 3, posture: hanging, seed_color: red-brown, details: pear}
    bark: {type: smooth, color: light-gray, twig: red-brown}
    caution:
      poison: All parts are poisonous, especially the large seeds.
    account:
      look_for: A silver-barked dome that bears long white flower spikes in May and stands brown or bare by late summer.
      description: The only buckeye of the Far West keeps its own calendar. It leafs out bright green in February and escapes the dry season by letting its foliage wither from July on, so that healthy trees look dead on the golden hills.
      size: Usually 12 to 25 ft tall, sometimes 40 ft, and often wider, with several trunks.
      leaves: Opposite, with 5 or sometimes 7 finely toothed leaflets 3 to 6 in long, each on a short stalk and spread like fingers.
      flowers: White or pale pink and sweet-scented, with long orange-tipped stamens, in dense spikes 4 to 10 in long from May to July.
      fruit: A leathery, pear-shaped husk 2 to 3 in long that dangles from bare twigs in fall and usually holds one glossy orange-brown seed.
      bark: Smooth and pale gray to nearly white, often patched with lichens.
      twigs: Stout, with pointed, slightly sticky buds.
      habitat: Dry slopes, canyons and stream edges of the Coast Ranges and Sierra Nevada foothills, below about 5,500 ft.
    similar:
      Sambucus cerulea: Leaflets are set along a central stalk, and the flower clusters are flat.
  - id: 934
    latin: Aesculus flava
    name: Yellow buckeye
    other_names: [Big buckeye]
    synonyms: [Aesculus octandra]
    states: AL GA IL IN KY MD NC OH PA SC TN VA WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [50, 110], spread: 0.55}
    leaf: {length_in: [9, 15], outline: [elliptic, obovate], ratio: 2.5, leaflets: [5, 7], leaflet_in: 6, color: dark, underside: [green, hairy], autumn: orange}
    flower: {color: [yellow, yellow-green], type: tube, size_in: 1.1, count: 25}
    fruit: {color: [tan, brown], size_in: 2.5, ratio: 1.1, seed_color: brown}
    bark: {type: plated, color: gray-brown, twig: tan}
    caution:
      poison: The seeds, leaves and young shoots are poisonous.
    account:
      look_for: A tall forest tree with five-fingered leaves in pairs, yellow flower clusters and smooth, leathery husks.
      description: The largest of the buckeyes, sharing the canopy of Appalachian coves with basswood, sugar maple and tuliptree. It is among the first trees there to unfold its leaves and among the first to drop them, often in September. The pale wood is unusually light and soft for a hardwood.
      size: Usually 50 to 90 ft tall, reaching 110 ft in old coves, with a trunk 2 to 4 ft thick.
      leaves: Opposite and long-stalked, with 5 or rarely 7 finely toothed leaflets 4 to 8 in long that meet at one point. They turn yellow or pumpkin orange.
      flowers: Pale yellow, tubular and about 1 in long, with the stamens hidden inside, in upright clusters 4 to 7 in tall from April to June.
      fruit: A rounded tan husk 2 to 3 in long, without spines, usually holding two shiny brown seeds with a pale eye.
      bark: Gray-brown, breaking into large, flat, smooth plates that sometimes show a bull's-eye pattern.
      twigs: Thick, with a dry, orange-tan end bud over ½ in long whose scales are not ridged.
      habitat: Deep, moist soil in mountain coves and river bottoms, up to about 6,000 ft.
    similar:
      Aesculus glabra: The husks are prickly, and the stamens stick out well past the petals.
      Aesculus sylvatica: A Piedmont shrub or small tree with husks under 2 in wide.
      Carya ovata: Leaves are alternate, with the five leaflets set along a central stalk.
  - id: 935
    latin: Aesculus glabra
    name: Ohio buckeye
    other_names: [Fetid buckeye, Texas buckeye, Stinking buckeye]
    synonyms: [Aesculus arguta]
    states: AL AR GA IA IL IN KS KY MI MO MS NE OH OK PA TN TX VA WV
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 80], spread: 0.75, density: dense}
    leaf: {length_in: [6, 12], outline: [elliptic, obovate, lance], ratio: 2.7, leaflets: [5, 11], leaflet_in: 4.5, color: green, underside: [green, hairy, pale], autumn: orange, scent: faint}
    flower: {color: [yellow-green, yellow], type: tube, size_in: 0.8, count: 30, details: long-stamens}
    fruit: {color: [tan, brown], size_in: 1.5, ratio: 1, seed_color: red-brown, details: spiny}
    bark: {type: scaly, color: gray, twig: red-brown}
    caution:
      poison: The seeds, bark and leaves are poisonous to people and livestock.
    account:
      look_for: Paired five-fingered leaves, greenish yellow flowers with long stamens, and prickly husks.
      description: The state tree of Ohio, named for a glossy seed whose pale scar suggests the eye of a deer. It greens up weeks ahead of the trees above it, and its foliage is often scorched and falling by late summer. From Kansas to Texas it is commonly a shrub with up to 11 narrow leaflets, known as Texas buckeye.
      size: Usually 15 to 45 ft tall, rarely 80 ft, with a trunk up to 2 ft thick.
      leaves: Opposite, usually with 5 or 7 finely toothed leaflets 3 to 6 in long radiating from the end of a long stalk, green or whitened beneath. Those that last until fall turn yellow or orange.
      flowers: Greenish yellow and about ¾ in long, with stamens curving well past the petals, in erect clusters 4 to 6 in tall in April and May.
      fruit: A tan husk 1 to 2 in wide, set with short, weak spines and holding 1 to 3 mahogany seeds.
      bark: Ashy gray and corky, becoming furrowed and scaly.
      twigs: Stout and red-brown, skunky-smelling where broken, with a large, dry end bud whose scales are ridged.
      habitat: Stream banks, bottomland and moist wooded slopes, especially over limestone.
    similar:
      Aesculus flava: A taller tree with smooth husks, and stamens that stay inside the flower.
      Aesculus pavia: The flowers are red, the leaflets glossy and the husks smooth.
  - id: 936
    latin: Aesculus parviflora
    name: Bottlebrush buckeye
    other_names: [Dwarf horse-chestnut]
    states: AL GA SC
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: thicket, height_ft: [6, 15], spread: 1.6, details: layered}
    leaf: {length_in: [8, 15], outline: [obovate, elliptic], ratio: 2.4, margin: [fine, scalloped], leaflets: [5, 7], leaflet_in: 6, color: green, underside: [hairy, pale], autumn: yellow}
    flower: {color: white, type: tube, size_in: 0.7, cluster: spike, count: 60, details: long-stamens}
    fruit: {color: [tan, brown], size_in: 1.4, ratio: 1.25, posture: hanging, seed_color: red-brown, details: pear}
    bark: {type: smooth, color: gray-brown, twig: gray-brown}
    caution:
      poison: The seeds and foliage are poisonous.
    account:
      look_for: A wide mound of five-fingered leaves topped in midsummer by foot-long white bottlebrushes.
      description: A suckering shrub that spreads into broad colonies under hardwoods. It is familiar in gardens as far north as New England, but grows wild only in Alabama and a few places in Georgia and South Carolina. Swallowtail butterflies crowd its flowers.
      size: Usually 6 to 12 ft tall, rarely 15 ft, and much wider than high.
      leaves: Opposite, with 5 to 7 minutely toothed leaflets 3 to 8 in long, gray and downy beneath. They stay fresh through summer and turn butter yellow.
      flowers: Slender and white, with threadlike, red-tipped stamens three times as long as the petals, in narrow spires 8 to 12 in tall in June and July.
      fruit: A smooth, pear-shaped husk 1 to 1½ in long. Only a few ripen on each spire.
      bark: Gray-brown and smooth, dotted with raised pores.
      twigs: Upright and sparingly branched, with dry buds that show few scales.
      habitat: Rich, shaded bluffs and ravines, often on limestone above rivers.
    similar:
      Aesculus pavia: Bears red flowers in spring and has glossy leaflets.
      Aesculus sylvatica: Bears short, yellowish clusters in spring, with hidden stamens.
  - id: 937
    latin: Aesculus pavia
    name: Red buckeye
    other_names: [Scarlet buckeye, Firecracker plant]
    synonyms: [Aesculus discolor]
    states: AL AR FL GA IL KY LA MO MS NC OK SC TN TX
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [5, 30], spread: 0.9, stems: 2}
    leaf: {length_in: [6, 12], outline: [elliptic, obovate, oblanceolate], ratio: 2.5, margin: [fine, toothed, double], leaflets: [5, 7], leaflet_in: 4.5, color: dark, underside: [green, hairy], details: [glossy, red-stalk]}
    flower: {color: [red, yellow], type: tube, size_in: 1.3, count: 20}
    fruit: {color: [tan, brown], size_in: 1.8, ratio: 1.05, seed_color: red-brown}
    bark: {type: smooth, color: gray-brown, twig: brown}
    caution:
      poison: The seeds and young shoots are poisonous to people, pets and livestock.
    account:
      look_for: Upright clusters of red, firecracker-shaped flowers above glossy, five-fingered leaves.
      description: An understory shrub or small tree of the South that may bloom when only 3 ft high. Its flowers open just as ruby-throated hummingbirds return in spring. The leaves come early and are often gone by September. A yellow-flowered variety grows in the Texas Hill Country.
      size: Usually 5 to 15 ft tall, occasionally a tree of 30 ft.
      leaves: Opposite, with 5 or rarely 7 dark green leaflets 3 to 6 in long, on a stalk that is often red. Each tapers at both ends and has small, uneven, often doubled teeth. The underside may be smooth or downy. There is little fall color.
      flowers: Narrow scarlet tubes 1 to 1½ in long, in loose clusters 4 to 8 in tall from March to May.
      fruit: A leathery, spineless, light brown husk 1½ to 2¼ in wide that splits in early fall to drop 1 to 3 shiny orange-brown seeds, each with a large scar.
      bark: Thin, smooth and blotchy gray-brown, with scaly patches on older trunks.
      twigs: Thick and crooked, with raised pores and large shield-shaped leaf scars. The dry, pointed, orange-brown end buds are up to ½ in long and often paired.
      habitat: Moist woods, bluffs, hammocks and stream banks, chiefly on the Coastal Plain.
    similar:
      Aesculus sylvatica: The flowers are yellow-green or cream, at most tinged with pink.
      Aesculus glabra: The flowers are greenish yellow and the husks prickly.
  - id: 938
    latin: Aesculus sylvatica
    name: Painted buckeye
    other_names: [Georgia buckeye, Dwarf buckeye]
    synonyms: [Aesculus georgiana]
    states: AL GA NC SC TN VA
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [4, 30], spread: 0.8, stems: 3, density: sparse}
    leaf: {length_in: [7, 13], outline: [oblanceolate, obovate, elliptic], ratio: 2.7, leaflets: [5, 7], leaflet_in: 5, color: yellow-green, underside: [green, hairy]}
    flower: {color: [yellow-green, yellow, cream, pink], type: tube, size_in: 1.2, count: 20}
    fruit: {color: [tan, brown], size_in: 1.3, ratio: 1, seed_color: brown}
    bark: {type: smooth, color: gray-brown, twig: tan}
    caution:
      poison: The seeds and new leaves are poisonous.
    account:
      look_for: A Piedmont shrub in full five-fingered leaf while the woods are still bare, with cream flowers brushed with pink.
      description: This low buckeye makes the first haze of green along Piedmont creeks in March, its new leaves often stained bronze or purple. It does most of its growing before the canopy closes and looks worn out by August. Where it meets red buckeye, hybrids show flowers of mixed colors.
      size: Usually 4 to 15 ft tall, rarely a slender tree of 30 ft.
      leaves: Opposite, with 5 or seldom 7 finely toothed leaflets 4 to 6 in long, widest beyond the middle and drawn to a point.
      flowers: Tubular, a little over 1 in long and yellow-green, cream or pinkish, with short stamens, in erect clusters during April and May.
      fruit: A thin, spineless, leathery husk 1 to 1½ in wide, usually with one dark brown seed.
      bark: Gray-brown and smooth, finely scaly on the largest stems.
      twigs: Few, stout and light brown, ending in a large bud that is not sticky.
      habitat: Rich lower slopes, ravines and well-drained stream bottoms under hardwoods.
    similar:
      Aesculus flava: A tall mountain tree with husks 2 to 3 in long.
      Aesculus pavia: The flowers are wholly red and the leaflets darker and glossy.
