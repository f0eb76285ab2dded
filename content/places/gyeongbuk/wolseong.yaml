id: tour-128117
region: gyeongbuk
lat: 35.8325
lng: 129.2249
address: 경상북도 경주시 인왕동 387-1
importance: 3
category: history
placeType: palace
designation: historic-site
era: silla
worldHeritageId: 976
texts:
  ko:
    name: 월성
    description: 반달 모양의 이 언덕이 신라의 왕궁 터입니다. 삼국사기는 101년에 성을 쌓았다고 전하고, 발굴 결과는 그보다 늦은 시기를 가리키지만, 왕들은 935년 나라가 끝날 때까지 수백 년을 이곳에서 다스렸습니다. 남쪽은 냇물과 벼랑이, 나머지는 흙과 돌로 쌓은 성벽과 해자가 지켰습니다. 궁궐은 모두 땅속에 있고 발굴은 지금도 이어집니다. 북쪽 성벽에 기댄 석빙고는 훨씬 뒤인 1741년에 옮겨 지은 얼음 창고입니다. 입구에서 서늘한 돌 아치를 들여다보십시오.
  en:
    name: Wolseong Palace Site
    description: This crescent-shaped rise, the Moon Fortress, was the royal palace of Silla. Chronicles date its walls to the year 101, though archaeology points later, and kings ruled here for centuries until the kingdom ended in 935. A stream and bluff guarded the south, with earthen ramparts and a moat on the other sides. The halls now lie underground, and excavation continues. The stone icehouse set into the northern bank is much younger, moved here in 1741. Peer through its doorway at the cool vaulted interior.
  ja:
    name: 月城
    description: 半月の形をしたこの丘が新羅の王宮跡です。史書は101年の築城と伝え、発掘の結果はもっと後の時期を示しますが、王たちは935年に国が終わるまで数百年にわたりここで政治を行いました。南は川と崖が、残る三方は土塁と堀が守りました。宮殿は今すべて地下にあり、発掘が続いています。北の土塁にある石氷庫はずっと新しく、1741年に移された氷の貯蔵庫です。入口から、ひんやりした石のアーチをのぞいてみてください。
  zh-Hans:
    name: 月城
    description: 这座半月形的高地是新罗的王宫遗址。史书记载它筑于101年，考古结果则指向更晚的年代；直到935年亡国，历代国王在此执政数百年。南面有河流和陡崖为屏障，其余三面由土垣和护城河守卫。宫殿如今都埋在地下，发掘仍在继续。嵌在北侧城垣里的石冰库年代晚得多，是1741年迁建于此的藏冰之所。不妨从门口看看里面清凉的石拱。
  es:
    name: Sitio del palacio Wolseong
    description: 'Esta elevación en forma de media luna, la Fortaleza de la Luna, fue el palacio real de Silla. Las crónicas fechan sus muros en el año 101, aunque la arqueología apunta a más tarde, y los reyes gobernaron aquí durante siglos, hasta 935. Un río y un talud protegían el sur; terraplenes y un foso, los demás lados. Los edificios yacen bajo tierra y las excavaciones continúan. El depósito de hielo del flanco norte es muy posterior: se trasladó aquí en 1741. Asómese a su fresca bóveda de piedra.'
  pt:
    name: Sítio do Palácio Wolseong
    description: 'Esta elevação em forma de meia-lua, a Fortaleza da Lua, foi o palácio real de Silla. As crônicas datam seus muros do ano 101, embora a arqueologia aponte para mais tarde, e os reis governaram daqui por séculos, até 935. Um rio e um barranco protegiam o sul; muralhas de terra e um fosso, os outros lados. Os edifícios jazem sob o solo, e as escavações continuam. O depósito de gelo no flanco norte é bem mais recente: foi transferido para cá em 1741. Espie sua fresca abóbada de pedra.'
  vi:
    name: Di tích vương cung Wolseong
    description: Gò đất hình bán nguyệt mang tên Thành Trăng này là vương cung của Silla. Sử sách chép thành được đắp năm 101, dù khảo cổ cho thấy muộn hơn, và các vua trị vì ở đây nhiều thế kỷ cho đến khi mất nước năm 935. Phía nam có suối và bờ dốc che chắn, ba mặt còn lại có lũy đất và hào. Cung điện nay nằm dưới lòng đất và vẫn đang được khai quật. Hầm băng bằng đá ở lũy phía bắc mới hơn nhiều, được dời đến năm 1741. Hãy ghé cửa nhìn vòm đá mát lạnh bên trong.
  th:
    name: ที่ตั้งพระราชวังวอลซอง
    description: เนินรูปจันทร์เสี้ยวซึ่งชื่อแปลว่าป้อมพระจันทร์นี้เคยเป็นวังหลวงของชิลลา พงศาวดารระบุว่าสร้างกำแพงใน ค.ศ. 101 แม้หลักฐานโบราณคดีชี้ว่าช้ากว่านั้น กษัตริย์ปกครองจากที่นี่หลายศตวรรษจนสิ้นอาณาจักรใน ค.ศ. 935 ด้านใต้มีลำน้ำและตลิ่งชัน ด้านอื่นมีกำแพงดินและคูน้ำ ตำหนักทั้งหมดอยู่ใต้ดินและยังขุดค้นต่อเนื่อง โรงน้ำแข็งหินที่กำแพงด้านเหนือใหม่กว่ามาก ย้ายมาใน ค.ศ. 1741 ลองมองผ่านประตูดูเพดานโค้งอันเย็นเยียบ
  id:
    name: Situs Istana Wolseong
    description: Tanah tinggi berbentuk bulan sabit ini, Benteng Bulan, adalah istana kerajaan Silla. Kronik menyebut temboknya dibangun tahun 101, meski arkeologi menunjukkan masa lebih kemudian, dan raja-raja memerintah di sini berabad-abad hingga 935. Sungai dan tebing menjaga sisi selatan, tanggul tanah dan parit menjaga sisi lainnya. Bangunannya kini terpendam, dan penggalian masih berlangsung. Gudang es batu di tanggul utara jauh lebih muda, dipindahkan ke sini pada 1741. Intiplah ruang lengkungnya yang sejuk dari pintu.
