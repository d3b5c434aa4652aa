shared:
  plant: {habit: shrub}
  leaf: {arrangement: alternate, persistence: evergreen, margin: entire, base: wedge, veins: faint, stalk: 0, color: silver, underside: [white-felt, hairy], scent: strong}
  flower: {color: [yellow, yellow-green]}
  fruit: {type: nutlets, color: [brown, tan], size_in: 0.06, cluster: panicle, posture: erect}
species:
  - id: 76
    latin: Artemisia arbuscula
    name: Low sagebrush
    other_names: [Little sagebrush, Dwarf sagebrush]
    synonyms: [Artemisia longiloba, Seriphidium arbusculum]
    states: CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {form: mound, height_ft: [0.4, 2], spread: 1.8}
    leaf: {type: [tip-lobed, simple], length_in: [0.2, 0.6], outline: wedge, ratio: 2, margin: [entire, coarse], tip: round, lobes: [3, 3], lobe_tip: round, sinus: 0.35, color: gray-green, details: clustered}
    fruit: {cluster: spike}
    bark: {color: gray-brown, type: fibrous, twig: light-gray}
    account:
      look_for: A shin-high gray sagebrush with short, fan-shaped, three-lobed leaves, on thin stony ground.
      description: Where tall sagebrush suddenly gives way to an even, ankle-deep carpet, this is usually the plant. The change marks bedrock or dense clay just below the surface, soggy in spring and baked in summer. Sage grouse and pronghorn favor these open flats.
      size: Usually 5 to 16 in tall, rarely 2 ft, and wider than high.
      leaves: Evergreen, aromatic and about ¼ to ½ in long, broadly wedge-shaped with three blunt lobes that are sometimes deeply cut.
      flowers: Small, gray-hairy, yellowish heads in a slim spike, mostly in late summer, though one form blooms in late spring.
      fruit: Minute pale brown seeds, dropped in fall from stalks that soon weather away.
      bark: Gray-brown and shredding on short, twisted stems.
      twigs: Gray-felted and much branched close to the ground. The thin flowering shoots stand well clear of the foliage.
      habitat: Rocky plateaus, claypan flats and windswept ridges, from foothills to near timberline.
    similar:
      Artemisia nova: Darker and greener, with gland-dotted leaves and smooth, shiny flower heads.
      Artemisia tridentata: Usually waist-high or more, with longer, narrower leaves.
      Artemisia rigida: Leaves are cut into narrow fingers and fall in winter.
  - id: 77
    latin: Artemisia bigelovii
    name: Bigelow sagebrush
    other_names: [Bigelow sage, Flat sagebrush]
    states: AZ CA CO NM NV TX UT
    frequency: occasional
    plant: {form: mound, height_ft: [0.7, 2], spread: 1.4}
    leaf: {type: [tip-lobed, simple], length_in: [0.2, 1.2], outline: [wedge, linear], ratio: 4, margin: [entire, coarse], tip: acute, lobes: [3, 3], lobe_tip: pointed, sinus: 0.15}
    bark: {color: gray-brown, type: fibrous, twig: white}
    account:
      look_for: A low, silvery sagebrush of rimrock whose narrow leaves end in three small, sharp teeth.
      description: Often passed over as a stunted big sagebrush, this drought-hardy species of the Colorado Plateau has many curving stems instead of a trunk. Its scent is milder and sweeter, and livestock and deer browse it closely in winter.
      size: From 8 in to 2 ft tall, in a loose, rounded clump.
      leaves: Evergreen, silky and ¼ to 1¼ in long, narrowly wedge-shaped. Many on each plant lack teeth altogether.
      flowers: Tiny, often nodding yellowish heads in narrow plumes from June to October. A lens may show one or two minute rays.
      fruit: Smooth, ribbed specks, only a few to each woolly head, ripe in late fall.
      bark: Grayish brown, loosening in thin shreds.
      twigs: Slender and white-silky, the flowering ones often bowed.
      habitat: Sandstone ledges, limestone breaks and gravelly canyon slopes at about 3,000 to 8,000 ft.
    similar:
      Artemisia tridentata: Larger, with a distinct trunk and rounded leaf teeth.
      Artemisia nova: Has darker, blunt-toothed leaves and stiffly upright brown seed stalks.
  - id: 78
    latin: Artemisia californica
    name: California sagebrush
    other_names: [Coastal sagebrush, Cowboy cologne]
    states: CA
    frequency: common
    plant: {form: bushy, height_ft: [2, 8], spread: 1.1}
    leaf: {type: [pinnate-lobed, simple, heath], persistence: [deciduous, evergreen], length_in: [0.5, 4], outline: [obovate, linear], ratio: 2.5, tip: [round, acute], lobes: [3, 5], lobe_tip: [round, pointed], sinus: 0.95, color: gray-green, details: [clustered, rolled]}
    flower: {color: [yellow, yellow-green, red]}
    bark: {color: gray-brown, type: fibrous, twig: light-gray}
    account:
      look_for: Soft, gray-green plumes of threadlike, powerfully fragrant leaves on coastal hillsides.
      description: This shrub gives coastal sage scrub much of its color and smell. It is lush and feathery after winter rains, then withers to gray wisps in the dry season. The threatened California gnatcatcher often nests in it.
      size: Usually 2 to 5 ft tall, up to 8 ft, but pressed low on windy bluffs.
      leaves: Alternate and ½ to 4 in long, divided into a few hairlike lobes with rolled edges. Bunches of shorter, undivided leaves sit at their bases.
      flowers: Nodding, beadlike, yellowish or reddish heads along the upper stems from late summer into winter.
      fruit: Dust-fine brown seeds, shaken from the dry heads by wind.
      bark: Brownish gray and stringy near the base.
      twigs: Slender, flexible and whitish with close down.
      habitat: Dry slopes, sea bluffs and chaparral edges, mostly below 2,600 ft.
    similar:
      Adenostoma fasciculatum: Has short, stiff, dark green needles and sprays of white flowers.
      Eriogonum fasciculatum: Leaves are short, leathery and unscented, beneath pinkish white flower clusters.
  - id: 79
    latin: Artemisia cana
    name: Silver sagebrush
    other_names: [Hoary sagebrush, Silver sage]
    synonyms: [Seriphidium canum]
    states: AZ CA CO ID MN MT ND NE NM NV OR SD UT WY
    frequency: common
    plant: {form: bushy, height_ft: [1.5, 5], spread: 1.2}
    leaf: {type: simple, persistence: [evergreen, deciduous], length_in: [0.75, 3], outline: [linear, lance, oblanceolate], ratio: 8, tip: acute}
    bark: {color: gray-brown, type: fibrous, twig: white}
    account:
      look_for: A sagebrush with long, narrow, pointed silver leaves that lack the usual three teeth.
      description: The common woody sagebrush of river flats on the northern plains, with smaller forms in mountain meadows farther west. It tolerates wetter soil than its relatives. Unlike big sagebrush it sprouts from the roots after fire and spreads into patches.
      size: Generally 1½ to 3 ft tall, reaching 5 ft on bottomland.
      leaves: Alternate, ¾ to 3 in long and silky on both sides, with a turpentine scent. An odd leaf has a lobe or two, and many drop in a cold winter.
      flowers: Small yellowish heads tucked among the leaves of a narrow plume in August and September.
      fruit: Tiny, resinous, light brown seeds without down, shed in late fall.
      bark: Tan to gray-brown, turning dark and fibrous with age.
      twigs: Pliable and coated in white or yellowish felt.
      habitat: Stream terraces, swales, meadow edges and basins where snow lingers or water stands in spring.
    similar:
      Artemisia tridentata: Leaves are wedge-shaped and end in three teeth.
      Ericameria nauseosa: Has narrower leaves and showy rounded clusters of golden flowers.
      Artemisia filifolia: Leaves are as fine as thread.
  - id: 80
    latin: Artemisia filifolia
    name: Sand sagebrush
    other_names: [Sand sage, Threadleaf sagebrush]
    states: AZ CO KS NE NM NV OK SD TX UT WY
    frequency: common
    plant: {form: broom, height_ft: [2, 6], spread: 1.1}
    leaf: {type: [simple, heath, tip-lobed], persistence: [evergreen, deciduous], length_in: [0.75, 3], outline: linear, ratio: 25, tip: acute, lobes: [3, 3], lobe_tip: pointed, sinus: 0.9, color: blue-green, scent: faint, details: clustered}
    flower: {color: [yellow, cream]}
    bark: {color: dark-gray, type: fibrous, twig: light-gray}
    account:
      look_for: A feathery, silvery blue shrub of deep sand, with lightly scented leaves as fine as thread.
      description: This is a dependable sign of sandy soil, covering rolling dune country across the southern High Plains. Its roots hold the sand against the wind, and it sprouts quickly after fire. Lesser prairie-chickens nest in its shelter.
      size: Mostly 2 to 4 ft tall, sometimes 6 ft, with a soft, rounded outline.
      leaves: Alternate and often bunched, ¾ to 3 in long. The lower ones are commonly split into three threads, and some last through winter.
      flowers: Very small, woolly, pale yellow heads, crowded in long leafy plumes from August to early winter.
      fruit: Hairless seeds no bigger than sand grains, ripening in autumn.
      bark: Dark gray to blackish, shredding on old stems.
      twigs: Wandlike, finely gray-haired and gently arching, in motion with every breeze.
      habitat: Dunes, sandhill prairie and sandy desert benches up to about 6,500 ft. Sand bluestem and yucca are its usual companions.
    similar:
      Ericameria nauseosa: Leaves are never divided, and the flowers are bright gold.
      Artemisia cana: Has flat, wider leaves and grows on heavier, moister soil.
  - id: 81
    latin: Artemisia nova
    name: Black sagebrush
    synonyms: [Seriphidium novum]
    states: AZ CA CO ID MT NM NV OR UT WY
    frequency: common
    plant: {form: mound, height_ft: [0.4, 2], spread: 1.6, density: dense}
    leaf: {type: [tip-lobed, simple], length_in: [0.2, 0.8], outline: wedge, ratio: 2.7, margin: [entire, coarse], tip: round, lobes: [3, 3], lobe_tip: round, sinus: 0.2, color: dark, underside: [hairy, white-felt], details: clustered}
    flower: {color: [yellow, brown]}
    fruit: {cluster: spike}
    bark: {color: dark-brown, type: fibrous, twig: tan}
    account:
      look_for: A low, dark, dull green sagebrush bristling with last year's thin brown flower stalks.
      description: Stands of this dwarf show from afar as dusky patches within paler big sagebrush. They pick out shallow, stony soil, especially over limestone. Pronghorn, deer and sheep rely on it where wind keeps the winter range free of snow. It does not sprout again after a fire.
      size: Usually 5 to 16 in tall, rarely 2 ft, with spreading branches.
      leaves: Evergreen, pungent and about ¼ to ¾ in long, wedge-shaped with three rounded teeth. A lens shows dark gland dots through the thin hair. Those on the flower stalks are unlobed.
      flowers: Narrow, shiny, nearly hairless yellowish brown heads in slender spikes from July to November.
      fruit: Tiny smooth seeds, shed from reddish brown stalks that stand into the next year.
      bark: Dark gray or brown to nearly black, and stringy.
      twigs: Short and rigid, soon losing their down.
      habitat: Dry ridges, gravelly benches and pinyon-juniper openings, mostly at 5,000 to 8,000 ft.
    similar:
      Artemisia arbuscula: Grayer, with broader leaves that lack obvious dots, and hairy flower heads.
      Artemisia tridentata: Taller and more silvery, with fuller flower plumes.
  - id: 82
    latin: Artemisia rigida
    name: Stiff sagebrush
    other_names: [Scabland sagebrush]
    synonyms: [Seriphidium rigidum]
    states: ID MT OR WA
    frequency: occasional
    plant: {form: mound, height_ft: [0.7, 2], spread: 1.8, details: crooked}
    leaf: {type: [tip-lobed, palmate-lobed], persistence: deciduous, length_in: [0.5, 1.5], outline: [wedge, linear], ratio: 2.6, tip: acute, lobes: [3, 5], lobe_tip: [pointed, round], sinus: 0.7}
    fruit: {cluster: axil}
    bark: {color: dark-gray, type: fibrous, twig: gray}
    account:
      look_for: A low, gnarled sagebrush on bare basalt, with leaves cleft like a bird's foot that drop in winter.
      description: This shrub roots in cracks on the flood-scoured scablands of the Columbia Plateau, where there is too little soil for other sagebrushes. Bitterroot and hedgehog cactus bloom between the widely spaced plants. Fallen leaves lie in a ring beneath each one.
      size: Mostly 8 to 16 in tall, seldom 2 ft, and broadly spreading.
      leaves: Silvery, pungent and ½ to 1½ in long, cut halfway or more into three, sometimes five, narrow lobes.
      flowers: Yellowish heads seated singly or in small groups at the bases of longer leaves, in September and October.
      fruit: Small ribbed seeds that mature as the foliage browns.
      bark: Dark gray to blackish, coarsely shredded.
      twigs: Thick, stiff and brittle, looking dead when bare.
      habitat: Rocky flats and ridgetops with only a few inches of soil over lava.
    similar:
      Artemisia tripartita: Taller and evergreen, with flower plumes that rise above the leaves.
      Artemisia arbuscula: Keeps its shorter, bluntly lobed leaves through winter.
  - id: 83
    latin: Artemisia spinescens
    name: Budsage
    other_names: [Bud sagebrush, Spring sage]
    synonyms: [Picrothamnus desertorum]
    states: AZ CA CO ID MT NM NV OR UT WY
    frequency: common
    plant: {form: mound, height_ft: [0.3, 1.7], spread: 1.5, density: dense, thorns: always}
    leaf: {type: [palmate-lobed, tip-lobed], persistence: deciduous, length_in: [0.2, 0.8], outline: [round, wedge], ratio: 1.1, tip: round, stalk: 0.4, lobes: [3, 5], lobe_tip: round, sinus: 0.85, color: gray-green, underside: [hairy, white-felt]}
    fruit: {cluster: raceme, details: hairy}
    bark: {color: gray-brown, type: fibrous, twig: white}
    account:
      look_for: An ankle-high spiny cushion with furry, finely cut, aromatic leaves and yellow buttons in spring.
      description: Budsage keeps a different calendar from other sagebrushes. It is one of the first desert shrubs to turn green in late winter, and by early summer it has flowered, browned and gone dormant. It usually grows mixed with shadscale and winterfat. Pronghorn and jackrabbits seek out the early shoots.
      size: Commonly 4 to 12 in tall, at most about 20 in.
      leaves: Alternate and up to ¾ in long, divided like fingers into 3 to 5 parts that are themselves cleft into narrow lobes.
      flowers: Round, budlike yellow heads in short leafy spikes from March to June.
      fruit: Minute, long-hairy seeds that fall still enclosed in the head.
      bark: Gray-brown and fibrous on a thick, stubby base.
      twigs: White-hairy when new. The old flower stalks harden into slender spines.
      habitat: Dry, often salty valley floors and gravelly benches in the cold deserts.
    similar:
      Atriplex confertifolia: Also spiny, but with rounded, undivided, scentless leaves.
      Tetradymia spinosa: Taller, with white-felted stems and short hooked spines.
  - id: 84
    latin: Artemisia tridentata
    name: Big sagebrush
    other_names: [Sagebrush, Great Basin sagebrush, Mountain big sagebrush, Wyoming big sagebrush]
    synonyms: [Seriphidium tridentatum, Artemisia vaseyana]
    states: AZ CA CO ID MT ND NE NM NV OR SD UT WA WY
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [2, 15], spread: 1.1, details: crooked}
    leaf: {type: [tip-lobed, simple], length_in: [0.25, 2], outline: [wedge, oblanceolate], ratio: 4, margin: [entire, coarse], tip: round, lobes: [3, 3], lobe_tip: round, sinus: 0.18, details: clustered}
    bark: {color: gray-brown, type: fibrous, twig: light-gray, relief: coarse}
    account:
      look_for: A silver-gray, sharply fragrant shrub with a shaggy trunk and narrow wedge-shaped leaves that end in three blunt teeth.
      description: The signature plant of the interior West, whose smell fills the air after rain. It is tallest in deep valley soil, low and rounded on dry plains, and flat-topped in the mountains. Sage grouse live on its leaves all winter. Fire kills it, and it must return from seed.
      size: Usually 2 to 6 ft tall, occasionally treelike and 15 ft along drainages.
      leaves: Alternate or bunched, ¼ to 2 in long and silky on both sides. Larger spring leaves drop in summer, while the smaller ones last through winter.
      flowers: Tiny dull yellow heads in upright plumes above the foliage from August to October.
      fruit: Brown, speck-sized seeds that scatter in late fall, leaving the dry stalks standing.
      bark: Gray-brown, peeling in long strips from twisted stems.
      twigs: Silvery and downy, often bearing soft, spongy insect galls.
      habitat: Basins, plateaus and mountain slopes on well-drained soil with little salt, up to about 10,000 ft.
    similar:
      Purshia tridentata: The three-toothed leaves are green above and have no sage smell.
      Artemisia arbuscula: Stays below the knee, with shorter, broader leaves.
      Artemisia tripartita: Leaves are deeply split into three narrow fingers.
  - id: 85
    latin: Artemisia tripartita
    name: Threetip sagebrush
    other_names: [Cutleaf sagebrush]
    synonyms: [Seriphidium tripartitum]
    states: CO ID MT NV OR UT WA WY
    frequency: occasional
    plant: {form: bushy, height_ft: [0.5, 6], spread: 1.1}
    leaf: {type: [tip-lobed, palmate-lobed, simple], persistence: [evergreen, deciduous], length_in: [0.5, 1.5], outline: [wedge, linear], ratio: 2.4, tip: [round, acute], lobes: [3, 3], lobe_tip: [round, pointed], sinus: 0.8, color: gray-green, details: clustered}
    bark: {color: gray-brown, type: fibrous, twig: light-gray}
    account:
      look_for: A soft-textured sagebrush whose leaves are deeply cleft into three long, narrow fingers.
      description: It grows with bunchgrasses on slightly cooler, moister ground than most big sagebrush, and looks finer and a little greener beside it. Some plants sprout again after fire. East of the Continental Divide in Wyoming it takes a dwarf form on bare ridges.
      size: Usually 1½ to 3 ft tall, rarely 6 ft; the dwarf form reaches only about 6 in.
      leaves: Mostly evergreen, gray-hairy and aromatic, ½ to 1½ in long. The lobes are sometimes forked again, while the uppermost leaves are often undivided.
      flowers: Small yellowish heads in narrow, erect plumes in August and September.
      fruit: Tiny resin-dotted seeds, ripe by October.
      bark: Pale grayish brown and loosely shredding.
      twigs: Upright and slender, with a thin gray wool.
      habitat: Loamy plains, north-facing slopes and rocky knolls from the Columbia Basin to the northern Rockies.
    similar:
      Artemisia tridentata: Leaves end in three short teeth instead of long lobes.
      Artemisia rigida: A squat, winter-bare shrub of basalt, with heads hidden among the leaves.
