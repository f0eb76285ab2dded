id: tour-2633832
region: gangwon
lat: 37.415333
lng: 127.823409
address: 강원특별자치도 원주시 지정면 오크밸리2길 260
importance: 3
category: culture
placeType: gallery
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 뮤지엄 산
    description: 건축가 안도 다다오는 산 위의 이 미술관을 한눈에 보여 주지 않습니다. 꽃밭과 자작나무 길을 지나 담을 돌아야 비로소 붉은 조형물 너머로 물에 뜬 듯한 본관이 나타납니다. 2013년에 문을 열었으며, 이름은 공간과 예술, 자연을 뜻하는 영어 낱말의 첫 글자에서 왔습니다. 거친 돌벽과 매끈한 콘크리트 사이로 드는 빛을 따라 종이 공예와 한국 근현대 미술을 감상해 보시기 바랍니다. 길은 신라 고분을 닮은 돌 정원을 지나 제임스 터렐의 빛의 방에서 끝납니다.
  en:
    name: Museum SAN
    description: The architect Tadao Ando never lets you see this mountaintop museum all at once. Only after a flower garden, a birch walk and a turn around a wall does it appear, seeming to float on water beyond a red archway. It opened in 2013, and its name stands for space, art and nature. Follow the daylight between rough stone and smooth concrete to galleries of paper craft and modern Korean art. The route continues through stone mounds inspired by Silla tombs and ends in James Turrell's rooms of light.
  ja:
    name: ミュージアムSAN
    description: 建築家の安藤忠雄は、山の上のこの美術館を一度には見せてくれません。花畑と白樺の道を過ぎ、壁を回り込んで初めて、赤いアーチの向こうに水に浮かぶような本館が現れます。2013年の開館で、名前は空間、芸術、自然を表す英語の頭文字です。粗い石壁と滑らかなコンクリートの間に差す光をたどり、紙の工芸や韓国の近現代美術をご覧ください。順路は新羅の古墳を思わせる石の庭を抜け、ジェームズ・タレルの光の部屋で終わります。
  zh-Hans:
    name: SAN美术馆
    description: 建筑师安藤忠雄不让人一眼看尽这座山顶上的美术馆。穿过花园和白桦小径，再绕过一堵墙，主馆才出现在红色拱门的后面，仿佛浮在水上。美术馆于2013年开放，名称取自空间、艺术、自然三个英文词的首字母。请循着粗石墙与光滑混凝土之间的天光，欣赏纸艺和韩国近现代美术。路线随后经过形似新罗古坟的石园，止于詹姆斯·特瑞尔的光之空间。
  es:
    name: Museo SAN
    description: El arquitecto Tadao Ando nunca deja ver de golpe este museo de montaña. Solo tras un jardín de flores, un paseo de abedules y el recodo de un muro aparece el edificio, como flotando en el agua detrás de un arco rojo. Abrió en 2013, y su nombre reúne las iniciales inglesas de espacio, arte y naturaleza. Siga la luz entre la piedra rugosa y el hormigón liso hasta las salas de papel y de arte coreano moderno. La ruta cruza montículos inspirados en las tumbas de Silla y acaba en los espacios luminosos de James Turrell.
  pt:
    name: Museu SAN
    description: O arquiteto Tadao Ando nunca deixa ver de uma só vez este museu no alto da montanha. Só depois de um jardim florido, uma alameda de bétulas e a curva de um muro o prédio aparece, como se flutuasse na água atrás de um arco vermelho. Abriu em 2013, e o nome reúne as iniciais inglesas de espaço, arte e natureza. Siga a luz entre a pedra bruta e o concreto liso até as salas de papel e de arte coreana moderna. O percurso cruza montes inspirados nos túmulos de Silla e termina nos ambientes de luz de James Turrell.
  vi:
    name: Bảo tàng SAN
    description: Kiến trúc sư Tadao Ando không để bạn thấy trọn bảo tàng trên núi này ngay một lúc. Phải qua vườn hoa, lối bạch dương và vòng sau một bức tường, tòa nhà mới hiện ra như nổi trên nước sau cổng vòm đỏ. Bảo tàng mở cửa năm 2013, với tên ghép từ chữ đầu tiếng Anh của không gian, nghệ thuật và thiên nhiên. Hãy theo ánh sáng giữa đá thô và bê tông nhẵn đến các phòng thủ công giấy và mỹ thuật Hàn Quốc hiện đại. Lộ trình qua vườn gò đá gợi lăng mộ Silla rồi kết thúc ở những căn phòng ánh sáng của James Turrell.
  th:
    name: พิพิธภัณฑ์ซาน
    description: สถาปนิกทาดาโอะ อันโด ไม่ยอมให้เห็นพิพิธภัณฑ์บนเขานี้ในคราวเดียว ต้องผ่านสวนดอกไม้ ทางเดินต้นเบิร์ช และอ้อมกำแพงก่อน อาคารจึงปรากฏราวกับลอยน้ำอยู่หลังซุ้มสีแดง ที่นี่เปิดใน ค.ศ. 2013 ชื่อมาจากอักษรแรกของคำอังกฤษที่แปลว่าพื้นที่ ศิลปะ และธรรมชาติ เดินตามแสงระหว่างผนังหินหยาบกับคอนกรีตเรียบไปชมงานกระดาษและศิลปะเกาหลีสมัยใหม่ เส้นทางผ่านสวนเนินหินที่ได้แบบจากสุสานชิลลา และจบที่ห้องแห่งแสงของเจมส์ เทอร์เรลล์
  id:
    name: Museum SAN
    description: Arsitek Tadao Ando tidak membiarkan museum di puncak gunung ini terlihat sekaligus. Baru setelah taman bunga, jalan pohon betula, dan belokan tembok, gedungnya muncul seolah terapung di balik lengkung merah. Museum ini dibuka pada 2013, dan namanya merupakan singkatan bahasa Inggris untuk ruang, seni, dan alam. Ikuti cahaya di antara batu kasar dan beton halus menuju galeri kriya kertas dan seni modern Korea. Rutenya melewati gundukan batu yang diilhami makam Silla dan berakhir di ruang cahaya karya James Turrell.
