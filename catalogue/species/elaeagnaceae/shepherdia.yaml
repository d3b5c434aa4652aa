shared:
  leaf: {type: simple, arrangement: opposite, persistence: deciduous, margin: entire, veins: faint, stalk: 0.12}
  flower: {color: [yellow, yellow-green]}
  fruit: {type: berry, size_in: 0.25, cluster: axil}
species:
  - id: 246
    latin: Shepherdia argentea
    name: Silver buffaloberry
    other_names: [Bullberry, Thorny buffaloberry]
    synonyms: [Lepargyrea argentea]
    states: AZ CA CO IA ID KS MN MT ND NE NM NV OR SD UT WY
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [6, 20], spread: 1.1, density: dense, thorns: always}
    leaf: {length_in: [0.75, 2.25], outline: [oblong, elliptic, oblanceolate], ratio: 3.6, tip: round, base: wedge, color: silver, underside: [white-felt, pale]}
    fruit: {color: [red, orange, yellow], ratio: 1.1, count: 6}
    bark: {type: shaggy, color: gray-brown, twig: light-gray, relief: fine}
    account:
      look_for: Narrow silver leaves in opposite pairs, on stiff twigs that end in thorns.
      description: A tall gray shrub of western river valleys that suckers into thickets too thorny to walk through. Female plants can be solid red with berries by late summer, and sharp-tailed grouse rely on them well into winter.
      size: Usually 6 to 13 ft tall, now and then a short-trunked tree of 20 ft.
      leaves: Opposite, ¾ to 2¼ in long, strap-shaped and round-tipped, with smooth edges and a coat of silvery scales on both sides.
      flowers: Tiny, yellowish and without petals, bunched at the joints in April or May as the leaves emerge. Each plant is either male or female.
      fruit: Scarlet or rarely yellow, about ¼ in wide and one-seeded, packed tightly along the branches from July on.
      bark: Dull gray-brown, loosening into long thin strips on the oldest trunks.
      twigs: Silvery white, branching in pairs at nearly right angles.
      habitat: Stream banks, floodplains, prairie draws and moist alkaline flats, up to about 7,500 ft.
    similar:
      Elaeagnus commutata: Thornless, with broader alternate leaves and dry silver fruit.
      Shepherdia canadensis: Thornless, with leaves green above and rusty-dotted beneath.
  - id: 247
    latin: Shepherdia canadensis
    name: Russet buffaloberry
    other_names: [Canada buffaloberry, Soopolallie, Soapberry]
    synonyms: [Lepargyrea canadensis]
    states: AZ CA CO ID IL IN ME MI MN MT ND NM NV NY OH OR PA SD UT VT WA WI WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 10], spread: 1.2}
    leaf: {length_in: [0.75, 2.75], outline: [ovate, elliptic], ratio: 1.8, tip: [round, acute], base: round, color: dark, underside: [rusty, white-felt, hairy]}
    fruit: {color: [red, orange, yellow], ratio: 1.2, count: 4}
    bark: {type: smooth, color: gray-brown, twig: cinnamon}
    account:
      look_for: Paired oval leaves whose silvery undersides are freckled with rust-colored dots.
      description: A loose, thornless shrub that often makes up most of the undergrowth in Rocky Mountain lodgepole pine forest. Its berries are a late summer mainstay for grizzly and black bears. In the East it is local, keeping to limy shores and ledges.
      size: Mostly 3 to 6 ft tall and a little wider, at most 10 ft.
      leaves: Opposite, ¾ to 2¾ in long, blunt and untoothed. The upper side is dull dark green; the lower has silver fuzz and brown scales.
      flowers: Yellowish, four-lobed and under ¼ in wide, opening on bare twigs from April to June, males and females on different bushes.
      fruit: A translucent red or yellow-orange berry ¼ in long, finely speckled, ripe in July and August.
      bark: Gray-brown to nearly black, staying thin and rather smooth.
      twigs: Scurfy with coppery scales, tipped in winter by a pair of tiny leaves pressed together like hands.
      habitat: Open conifer woods, old burns, dunes and rocky bluffs, often over limestone.
    similar:
      Shepherdia argentea: Thorny, with narrower leaves that are silver on both sides.
      Lonicera utahensis: Paired leaves lack rusty dots, and the red berries are twinned on a long stalk.
  - id: 248
    latin: Shepherdia rotundifolia
    name: Roundleaf buffaloberry
    states: AZ UT
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [3, 7], spread: 1.6, density: dense}
    leaf: {persistence: evergreen, length_in: [0.5, 1.5], outline: [round, ovate], ratio: 1.15, tip: round, base: round, color: silver, underside: white-felt, details: rolled}
    fruit: {color: [gray, green], ratio: 1.2}
    bark: {type: shaggy, color: gray, twig: white}
    account:
      look_for: A pewter-colored mound of round, cupped, opposite leaves against red canyon rock.
      description: This evergreen grows only on the Colorado Plateau, where it is a familiar sight at Capitol Reef, Zion and the Grand Canyon. Scales on the leaves reflect so much sun that the bush seems cast in metal.
      size: About 3 to 7 ft tall, sprawling as much as twice that wide.
      leaves: Thick, ½ to 1½ in long and nearly circular, with edges curved down like an overturned spoon. They are silvery above and white-woolly beneath.
      flowers: Small and four-lobed, yellowish inside and scaly outside, half hidden in the foliage from March to May.
      fruit: Oval, about ¼ in long and gray-green under a dusting of silver scales, maturing in early summer.
      bark: Gray, shredding on the twisted lower stems.
      twigs: Thornless and whitened by a dense, scurfy coat.
      habitat: Slickrock ledges, talus and dry slopes among blackbrush, pinyon and juniper, from about 3,500 to 8,000 ft.
    similar:
      Shepherdia argentea: A thorny streamside shrub with narrow, flat leaves that drop in fall.
      Atriplex confertifolia: Rounded gray leaves are smaller and alternate, on spine-tipped twigs.
