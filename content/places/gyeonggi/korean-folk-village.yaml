id: tour-125578
region: gyeonggi
lat: 37.256715
lng: 127.114581
address: 경기도 용인시 기흥구 민속촌로 90
importance: 3
category: culture
placeType: village
isTop100: true
texts:
  ko:
    name: 한국민속촌
    description: 산업화로 초가집이 빠르게 사라지던 1974년, 전국의 옛집을 옮기거나 되살려 조선 시대 마을 하나를 꾸민 곳입니다. 개울을 따라 농가와 양반집, 관아와 대장간이 이어지고 장인들이 실제로 물건을 만듭니다. 추위를 막으려 방을 겹쳐 놓은 북부의 집과, 바람에 날리지 않게 지붕을 줄로 묶은 제주의 집을 견주어 보십시오. 사극 촬영지로 자주 쓰여 골목이 낯익을지도 모릅니다. 꽹과리 소리가 들리면 상모를 돌리는 농악 공연이 시작된 것입니다.
  en:
    name: Korean Folk Village
    description: In 1974, as industrialization swept thatched roofs away, houses from across the country were moved or rebuilt here to form a Joseon village. Farmsteads, a nobleman's mansion, a magistrate's office and a smithy follow the stream, with artisans really at work. Compare the northern houses, their rooms huddled against the cold, with those from Jeju, their roofs roped down against the wind. The lanes may look familiar from historical dramas. When you hear gongs, follow them to the farmers' band and its whirling hat ribbons.
  ja:
    name: 韓国民俗村
    description: 産業化でわら屋根が急速に消えていた1974年、全国の古民家を移築、復元して朝鮮時代の村を再現しました。小川沿いに農家や両班の屋敷、役所、鍛冶屋が続き、職人が実際に物を作っています。寒さに備えて部屋を寄せ合った北部の家と、風で飛ばないよう屋根を縄で縛った済州の家を見比べてください。時代劇の撮影地なので、路地に見覚えがあるかもしれません。鉦の音が聞こえたら、帽子のリボンを回して踊る農楽の始まりです。
  zh-Hans:
    name: 韩国民俗村
    description: '1974年，茅草屋正随着工业化迅速消失，人们把全国各地的老房子迁建或复原于此，组成一座朝鲜时代的村落。农舍、贵族宅院、官衙和铁匠铺沿溪分布，工匠们真的在里面干活。不妨比较一下：北方民居为了御寒，房间紧紧相挨；济州民居为了防风，屋顶用绳索捆牢。这里常拍古装剧，街巷也许让你觉得眼熟。听到锣声就循声而去，那是甩动帽顶飘带的农乐表演。'
  es:
    name: Aldea Folclórica Coreana
    description: En 1974, cuando la industrialización acababa con los tejados de paja, se trasladaron o reconstruyeron aquí casas de todo el país para formar un pueblo de Joseon. Granjas, una mansión noble, la sede del magistrado y una herrería bordean el arroyo, con artesanos que trabajan de verdad. Compare las casas del norte, apiñadas contra el frío, con las de Jeju, de techos amarrados contra el viento. Quizá reconozca las calles por las series históricas. Si oye gongs, sígalos hasta la banda campesina y las cintas giratorias de sus sombreros.
  pt:
    name: Vila Folclórica Coreana
    description: Em 1974, quando a industrialização varria os telhados de palha, casas de todo o país foram transferidas ou reconstruídas aqui para formar uma vila de Joseon. Sítios, um solar nobre, a sede do magistrado e uma ferraria margeiam o riacho, com artesãos trabalhando de verdade. Compare as casas do norte, de cômodos agrupados contra o frio, com as de Jeju, de telhados amarrados contra o vento. Talvez você reconheça as ruas de séries históricas. Ao ouvir gongos, siga-os até a banda camponesa e as fitas rodopiantes de seus chapéus.
  vi:
    name: Làng Dân gian Hàn Quốc
    description: Năm 1974, khi công nghiệp hóa xóa dần những mái tranh, nhà cổ khắp cả nước được dời về hoặc dựng lại ở đây thành một ngôi làng thời Joseon. Nhà nông, dinh quý tộc, công đường và lò rèn nối nhau dọc con suối, với nghệ nhân làm việc thật sự. Hãy so nhà miền bắc có các gian sát nhau chống rét với nhà Jeju có mái chằng dây chống gió. Những con ngõ có thể trông quen vì hay lên phim cổ trang. Khi nghe tiếng chiêng, hãy tìm đến đội nông nhạc với dải lụa xoay tít trên mũ.
  th:
    name: หมู่บ้านพื้นบ้านเกาหลี
    description: ใน ค.ศ. 1974 ขณะที่หลังคามุงฟางกำลังหายไปกับยุคอุตสาหกรรม บ้านจากทั่วประเทศถูกย้ายมาหรือสร้างขึ้นใหม่ที่นี่เป็นหมู่บ้านสมัยโชซอน บ้านชาวนา คฤหาสน์ขุนนาง ที่ว่าการ และโรงตีเหล็กเรียงตามลำธาร โดยมีช่างทำงานอยู่จริง ลองเทียบบ้านภาคเหนือที่ห้องชิดกันเพื่อกันหนาว กับบ้านเชจูที่มัดหลังคาด้วยเชือกเพื่อกันลม ตรอกต่าง ๆ อาจคุ้นตาจากละครย้อนยุค เมื่อได้ยินเสียงฆ้อง ให้ตามไปชมวงดนตรีชาวนาที่หมุนริบบิ้นบนหมวก
  id:
    name: Desa Rakyat Korea
    description: Pada 1974, ketika industrialisasi menyapu atap-atap jerami, rumah dari seluruh negeri dipindahkan atau dibangun ulang di sini menjadi sebuah desa Joseon. Rumah petani, kediaman bangsawan, kantor pejabat daerah, dan bengkel pandai besi berjajar di tepi sungai, dengan perajin yang sungguh bekerja. Bandingkan rumah utara yang kamarnya berimpitan melawan dingin dengan rumah Jeju yang atapnya diikat melawan angin. Lorongnya mungkin Anda kenali dari drama sejarah. Bila gong terdengar, ikutilah menuju kelompok musik petani dengan pita topi yang berputar.
