shared:
  leaf: {type: simple, arrangement: opposite, persistence: deciduous, tip: [round, acute], veins: looping, stalk: 0.1}
  flower: {color: [pink, white], type: bell, cluster: axil, petals: 5}
  fruit: {type: berry, color: white, cluster: axil}
species:
  - id: 177
    latin: Symphoricarpos albus
    name: Common snowberry
    other_names: [Snowberry, Waxberry, White coralberry]
    synonyms: [Symphoricarpos racemosus, Symphoricarpos rivularis]
    states: CA CO CT DE IA ID IL KY MA MD MI MN MT ND NE NM NY OH OR PA SD UT VA VT WA WI WV WY
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1.5, 6], spread: 1.2}
    leaf: {type: [simple, pinnate-lobed], length_in: [0.8, 2.5], outline: [elliptic, ovate, round], ratio: 1.4, margin: [entire, wavy, coarse], base: round, lobes: [3, 7], lobe_tip: round, sinus: 0.3, color: blue-green, underside: [pale, hairy, green]}
    flower: {size_in: 0.25}
    fruit: {size_in: 0.45, ratio: 1, cluster: head, count: 4}
    bark: {color: gray-brown, twig: tan}
    caution:
      poison: The berries are mildly poisonous and can cause vomiting, especially in children.
    account:
      look_for: Clumps of waxy, pure white berries on hair-thin twigs, lasting long after the paired leaves fall.
      description: A fine-twigged shrub that spreads underground to cover whole slopes beneath western pines and oaks. Eastern wild plants are low and uncommon. The taller Pacific form is an old garden favorite and has escaped in the Northeast.
      size: Usually 1½ to 4 ft tall, reaching 6 ft on the West Coast.
      leaves: Opposite, thin, dull and mostly ¾ to 2 in long. Those on vigorous shoots are larger and often irregularly lobed.
      flowers: Pink and white bells ¼ in long, hairy inside, with stamens that do not stick out, a few together from May to July.
      fruit: Spongy and up to ½ in wide, of mixed sizes in one cluster, from late summer into winter.
      bark: Gray-brown, thin and shredding.
      twigs: Wiry and yellow-brown, the older ones hollow.
      habitat: Open woods, stream terraces and brushy slopes in the West; dry limestone ledges and sandy woods in the East.
    similar:
      Symphoricarpos occidentalis: Leaves are thicker, the stamens protrude, and the crowded greenish white berries soon blacken.
      Symphoricarpos mollis: Trails along the ground, seldom over knee high.
      Symphoricarpos rotundifolius: Flowers are longer and tubular, and the twigs are solid.
  - id: 178
    latin: Symphoricarpos longiflorus
    name: Desert snowberry
    other_names: [Longflower snowberry, Fragrant snowberry]
    states: AZ CA CO ID NM NV OR TX UT
    frequency: occasional
    plant: {habit: shrub, form: open, height_ft: [1.5, 4], spread: 1.4, density: sparse}
    leaf: {length_in: [0.25, 0.8], outline: [oblanceolate, elliptic, lance], ratio: 2.8, margin: entire, tip: [acute, round], base: wedge, veins: faint, color: blue-green, underside: [pale, green]}
    flower: {color: [pink, lavender, white, cream], type: tube, size_in: 0.5}
    fruit: {size_in: 0.33, ratio: 1.5, count: 2}
    bark: {color: light-gray, twig: red-brown}
    caution:
      poison: Like those of other snowberries, the fruits may cause stomach upset.
    account:
      look_for: Tiny blue-gray leaves in pairs on stiff, wide-angled twigs, with slim pink trumpets that flare into a star.
      description: The most drought-hardy snowberry, a sparse, intricately branched bush of Great Basin and canyon-country rocks. It is easy to pass until it blooms, when its sweet scent carries several yards. Its leaves are the smallest in the genus and its flowers the most slender.
      size: Usually 1½ to 3 ft tall, seldom 4 ft, and wider than high.
      leaves: Opposite, ¼ to ¾ in long, narrow, untoothed and slightly thick, with a waxy coat.
      flowers: Pink, pale lavender or cream tubes about ½ in long with five flat lobes, one or two at a leaf base, in May and June.
      fruit: A white, oval, rather dry berry about ⅓ in long, with two seeds.
      bark: Whitish gray and stringy on old stems.
      twigs: Reddish when new, often standing out at right angles.
      habitat: Cliffs, washes and rocky slopes among sagebrush, pinyon and juniper, often on limestone, at about 3,500 to 8,000 ft.
    similar:
      Symphoricarpos rotundifolius: Leaves are broader, and the nodding flowers are narrow bells that barely flare.
      Philadelphus microphyllus: Has four-petaled white flowers and dry capsules.
  - id: 179
    latin: Symphoricarpos mollis
    name: Creeping snowberry
    other_names: [Trailing snowberry, Trip vine]
    synonyms: [Symphoricarpos hesperius, Symphoricarpos acutus]
    states: CA ID NV OR WA
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.5, 2], spread: 3, density: sparse}
    leaf: {type: [simple, pinnate-lobed], length_in: [0.4, 1.3], outline: [round, elliptic, ovate], ratio: 1.25, margin: [entire, wavy], base: round, lobes: [3, 7], lobe_tip: round, sinus: 0.25, color: green, underside: [hairy, pale]}
    flower: {size_in: 0.18}
    fruit: {size_in: 0.3, ratio: 1, cluster: head, count: 2}
    bark: {color: gray-brown, twig: tan}
    caution:
      poison: The white berries are mildly poisonous to people.
    account:
      look_for: Thin stems trailing over the forest floor, with small, soft, roundish paired leaves and a few white berries.
      description: A ground-hugging snowberry of dry shade in the Pacific states. Its runners root at the joints and make loops that catch a boot, which explains the nickname trip vine. It fruits sparingly, so the leaves are often all there is to go on.
      size: Usually 6 to 18 in tall, rarely 2 ft, with stems creeping 3 to 6 ft.
      leaves: Opposite, about ½ to 1¼ in long and downy, especially beneath. The edges are smooth, or now and then shallowly lobed on young shoots.
      flowers: Bright pink, rounded bells under ¼ in long, in small groups at the shoot tips from April to June.
      fruit: Round, white and about ⅓ in wide, ripening in late summer.
      bark: Thin and gray-brown, fraying on the oldest runners.
      twigs: Threadlike and usually covered in short, curved hairs.
      habitat: Oak woodland, shaded chaparral and open conifer forest, from the coast to about 9,000 ft.
    similar:
      Symphoricarpos albus: Stands upright, waist high or more, with larger berries.
      Symphoricarpos rotundifolius: Flowers are twice as long and tubular, and the berries are oval.
  - id: 180
    latin: Symphoricarpos occidentalis
    name: Western snowberry
    other_names: [Wolfberry, Buckbrush]
    states: CO IA ID IL IN KS MI MN MO MT ND NE NM OH OK OR PA SD TX UT WA WI WY
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1.5, 4], spread: 1.8, density: dense}
    leaf: {type: [simple, pinnate-lobed], length_in: [1, 3], outline: [ovate, elliptic], ratio: 1.5, margin: [entire, wavy, scalloped], base: round, stalk: 0.13, lobes: [3, 7], lobe_tip: round, sinus: 0.25, color: gray-green, underside: [pale, hairy]}
    flower: {size_in: 0.33, details: long-stamens}
    fruit: {color: [white, green, black, brown], size_in: 0.33, ratio: 1, cluster: spike, count: 9}
    bark: {color: gray-brown, twig: red-brown}
    caution:
      poison: The berries can sicken people, particularly in quantity.
    account:
      look_for: Low, dense patches in prairie, with thick, gray-green paired leaves and crowded greenish white berries.
      description: The buckbrush of the northern Great Plains, whose colonies show as dark islands in the grass wherever a little extra snow collects. It spreads by underground stems and increases under grazing. Sharp-tailed grouse, ducks and clay-colored sparrows nest in its cover.
      size: Usually 1½ to 3 ft tall, sometimes 4 ft, in patches many yards wide.
      leaves: Opposite, oval, slightly leathery and 1 to 3 in long, smooth-edged or with a few large, rounded teeth.
      flowers: Pale pink, stalkless, wide-open bells about ⅓ in long, woolly inside, with protruding stamens, in tight clusters from June to August.
      fruit: About ⅓ in wide and dull white, discoloring to brown or blue-black over winter.
      bark: Gray-brown, splitting into fine shreds.
      twigs: Red-brown and minutely downy at first, hollow when older.
      habitat: Swales, coulees, pastures, river terraces and aspen edges, up to about 8,500 ft.
    similar:
      Symphoricarpos albus: Leaves are thinner, the stamens are hidden, and the berries stay bright white.
      Symphoricarpos orbiculatus: The berries are smaller and purplish pink.
  - id: 181
    latin: Symphoricarpos orbiculatus
    name: Coralberry
    other_names: [Buckbrush, Indian currant, Devil's shoestring]
    states: AL AR DC DE FL GA IA IL IN KS KY LA MD MI MN MO MS NC NE NJ OH OK PA SC SD TN TX VA WI WV
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [2, 6], spread: 1.4}
    leaf: {length_in: [0.7, 2], outline: [ovate, elliptic, round], ratio: 1.45, margin: [entire, wavy], base: round, stalk: 0.07, color: green, underside: [hairy, pale]}
    flower: {color: [yellow-green, white, pink, purple], type: null}
    fruit: {color: [magenta, red, pink, purple], size_in: 0.2, ratio: 1, count: 10, details: crown}
    bark: {color: brown, twig: red-brown}
    caution:
      poison: The berries are mildly poisonous.
    account:
      look_for: Tight knots of purplish pink berries wrapped around thin, arching stems all winter.
      description: The one snowberry whose fruit is not white. It sends long runners over the ground and forms low thickets in grazed woods, where cattle leave it alone. Birds take the berries only late in the season, so their odd color brightens the brown woods for months.
      size: Usually 2 to 4 ft tall, rarely 6 ft.
      leaves: Opposite and held in flat rows, ¾ to 2 in long, oval and untoothed. They are dull above, softly hairy beneath, and stay green late into fall.
      flowers: Greenish white bells, often tinged pink or purple and only ⅛ in long, hidden in clusters under the leaves in July and August.
      fruit: Coral to magenta and under ¼ in wide, packed at the leaf joints from October on.
      bark: Brown, peeling in small papery strips.
      twigs: Very slender, purplish brown and downy, with solid pith.
      habitat: Open woods, old pastures, cedar glades and stream terraces, and around old homesites in the East.
    similar:
      Symphoricarpos occidentalis: Has larger, thicker leaves and greenish white berries.
      Callicarpa americana: The magenta fruit is similar, but the leaves are toothed and 3 to 6 in long.
  - id: 182
    latin: Symphoricarpos rotundifolius
    name: Mountain snowberry
    other_names: [Roundleaf snowberry, Parish's snowberry]
    synonyms: [Symphoricarpos oreophilus, Symphoricarpos parishii, Symphoricarpos vaccinioides]
    states: AZ CA CO ID MT NM NV OR TX UT WA WY
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [1.5, 5], spread: 1.3}
    leaf: {type: [simple, pinnate-lobed], length_in: [0.4, 1.5], outline: [elliptic, ovate, round], ratio: 1.6, margin: [entire, coarse], tip: [acute, round], base: wedge, lobes: [3, 7], lobe_tip: round, sinus: 0.25, color: gray-green, underside: [pale, hairy]}
    flower: {type: tube, size_in: 0.4, count: 2, posture: hanging}
    fruit: {size_in: 0.38, ratio: 1.35, count: 2, posture: hanging}
    bark: {color: gray-brown, twig: red-brown}
    caution:
      poison: The fruit is mildly poisonous to people.
    account:
      look_for: Narrow pink bells, then egg-shaped white berries, hanging in twos under small grayish paired leaves.
      description: The usual snowberry of the interior mountains, often the main shrub beneath aspens and among high sagebrush. It grows in separate rounded clumps, though low branches may root at their tips. Because it leafs out early, it is important spring browse for mule deer, elk and sheep.
      size: Usually 2 to 4 ft tall, sometimes 5 ft, and lower on exposed ridges.
      leaves: Opposite, oval and about ½ to 1½ in long, smooth or finely downy, with a net of veins beneath. Strong shoots may bear a few toothed ones.
      flowers: Pink or cream, ⅓ to ½ in long and clearly longer than wide, from June to August.
      fruit: Spongy, about ⅜ in long and two-seeded, ripe in late summer.
      bark: Gray-brown, coming away in long fibers.
      twigs: Thin and reddish to straw-colored, not hollow.
      habitat: Rocky slopes, meadow edges and open forest, mostly at 4,000 to 11,000 ft.
    similar:
      Symphoricarpos albus: Flowers are as wide as long, the berries round, and the older twigs hollow.
      Symphoricarpos longiflorus: Leaves are narrower and tiny, and the flowers end in a flat star.
      Lonicera utahensis: Leaves are larger, and the paired berries are red.
