id: tour-128146
region: gyeongnam
lat: 35.232869
lng: 127.649858
address: 경상남도 하동군 화개면 쌍계사길 59
importance: 3
category: history
placeType: temple
era: unified-silla
isTop100: true
texts:
  ko:
    name: 쌍계사
    description: 두 계곡이 만나는 지리산 자락에 8세기에 세운 절로, 중국 선종의 육조 혜능의 유골을 모셔 왔다는 이야기가 전합니다. 차의 고향이기도 합니다. 828년 당나라에서 가져온 차 씨앗을 이 부근에 심었다고 하며, 지금도 비탈마다 차밭이 이어집니다. 대웅전 앞에서는 신라의 문장가 최치원이 글을 짓고 쓴 진감선사탑비를 찾아보십시오. 골짜기 어귀에는 경상도와 전라도 사람들이 만나던 화개장터가 있고, 봄이면 거기서 절까지 벚꽃 길이 이어집니다.
  en:
    name: Ssanggyesa Temple
    description: 'The Temple of Twin Streams was founded on Mount Jiri in the eighth century, reputedly to hold a relic of Huineng, the sixth patriarch of Chinese Zen. It is also a cradle of Korean tea: seeds brought from Tang China in 828 are said to have been planted nearby, and tea still covers the slopes. Before the main hall, find the stele to Master Jingam, composed and handwritten by the scholar Choe Chi-won. In spring, cherry blossom lines the road from Hwagae Market, where Gyeongsang and Jeolla traders traditionally met.'
  ja:
    name: 双磎寺
    description: 二つの渓流が出会う智異山の麓に8世紀に開かれた寺で、中国禅宗の六祖、慧能の遺骨を迎えたと伝わります。韓国のお茶のふるさとでもあります。828年に唐から持ち帰った茶の種をこの辺りに植えたといわれ、今も斜面に茶畑が続きます。本堂の前では、新羅の文人、崔致遠が文を作り自ら書いた真鑑禅師の碑を探してください。春には、慶尚道と全羅道の商人が集った花開市場から寺まで、桜並木が続きます。
  zh-Hans:
    name: 双磎寺
    description: 这座寺院于8世纪建在智异山两条溪流交汇之处，相传是为供奉中国禅宗六祖慧能的遗骨而建。这里也是韩国茶的故乡：据说828年从唐朝带回的茶籽就种在附近，如今山坡上依然茶园连绵。在大雄殿前，请找一找由新罗文豪崔致远撰文并书写的真鉴禅师塔碑。谷口的花开集市历来是庆尚道和全罗道商贩相聚之地，每到春天，樱花会从那里一路开到寺前。
  es:
    name: Templo Ssanggyesa
    description: 'El Templo de los Dos Arroyos se fundó en el monte Jiri en el siglo octavo, al parecer para guardar una reliquia de Huineng, sexto patriarca del zen chino. Es también cuna del té coreano: se dice que cerca se plantaron semillas traídas de la China Tang en 828, y el té aún cubre las laderas. Ante el pabellón principal, busque la estela del maestro Jingam, redactada y caligrafiada por Choe Chi-won. En primavera, los cerezos bordean el camino desde el mercado de Hwagae, donde se reunían comerciantes de Gyeongsang y Jeolla.'
  pt:
    name: Templo Ssanggyesa
    description: 'O Templo dos Dois Riachos foi fundado no monte Jiri no século oitavo, ao que se conta para guardar uma relíquia de Huineng, sexto patriarca do zen chinês. É também berço do chá coreano: sementes trazidas da China Tang em 828 teriam sido plantadas aqui perto, e o chá ainda cobre as encostas. Diante do pavilhão principal, procure a estela do mestre Jingam, redigida e caligrafada por Choe Chi-won. Na primavera, cerejeiras ladeiam a estrada desde o Mercado de Hwagae, onde se encontravam comerciantes de Gyeongsang e Jeolla.'
  vi:
    name: Chùa Ssanggyesa
    description: 'Chùa Hai Dòng Suối được lập trên núi Jiri vào thế kỷ 8, tương truyền để thờ xá lợi của Lục tổ Huệ Năng. Đây cũng là cái nôi của trà Hàn Quốc: hạt giống mang từ nhà Đường về năm 828 được cho là đã gieo gần đây, và đồi chè vẫn phủ khắp sườn núi. Trước chính điện, hãy tìm tấm bia thiền sư Jingam do học giả Choe Chi-won soạn và viết chữ. Mùa xuân, hoa anh đào nở dọc con đường từ chợ Hwagae, nơi thương nhân hai vùng Gyeongsang và Jeolla xưa nay gặp gỡ.'
  th:
    name: วัดซังกเยซา
    description: วัดแห่งลำธารคู่นี้สร้างบนเขาชีรีในศตวรรษที่ 8 เล่ากันว่าเพื่อประดิษฐานอัฐิของฮุ่ยเหนิง สังฆปริณายกองค์ที่หกของเซนจีน ที่นี่ยังเป็นแหล่งกำเนิดชาเกาหลี เชื่อว่าเมล็ดชาจากจีนสมัยถังถูกนำมาปลูกใกล้ ๆ ใน ค.ศ. 828 และไร่ชายังปกคลุมไหล่เขา หน้าวิหารหลักมีศิลาจารึกพระอาจารย์ชินกัม ซึ่งชเวชีวอนแต่งและเขียนเอง ฤดูใบไม้ผลิ ซากุระจะบานตลอดทางจากตลาดฮวาแก ที่พ่อค้าคยองซังและชอลลามาพบกันแต่โบราณ
  id:
    name: Kuil Ssanggyesa
    description: 'Kuil Dua Sungai ini didirikan di Gunung Jiri pada abad kedelapan, konon untuk menyimpan relik Huineng, sesepuh keenam Zen Tiongkok. Di sinilah pula tempat lahir teh Korea: benih dari Tiongkok masa Tang dikabarkan ditanam di dekatnya pada 828, dan kebun teh masih menutupi lereng. Di depan aula utama, carilah prasasti Guru Jingam, yang disusun dan ditulis cendekiawan Choe Chi-won. Pada musim semi, sakura memagari jalan dari Pasar Hwagae, tempat pedagang Gyeongsang dan Jeolla sejak dulu bertemu.'
