id: tour-2620990
region: gyeongnam
lat: 35.441066
lng: 127.829359
address: 경상남도 산청군 금서면 동의보감로555번길 45-6
importance: 2
category: culture
placeType: experience
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 동의보감촌
    description: 동의보감은 어의 허준이 1610년에 완성한 의학서로, 유네스코 세계기록유산입니다. 병을 고치기에 앞서 몸을 돌보라고 가르쳤고, 백성도 알아보도록 약초 이름을 한글로 함께 적었습니다. 지리산 약초로 이름난 산청은 왕산과 필봉산 기슭에 이 책을 주제로 한 공원을 만들었습니다. 한의학박물관에서 옛 의원의 도구를 살펴본 뒤 약초 향기 주머니를 만들거나 족욕을 해 보십시오. 육각형 고리가 이어진 출렁다리 무릉교에서는 산자락이 시원하게 펼쳐집니다.
  en:
    name: Donguibogam Village
    description: The Donguibogam is a medical encyclopedia completed in 1610 by the royal physician Heo Jun, now in UNESCO's Memory of the World Register. It put prevention before cure and gave herb names in the Korean alphabet so ordinary people could use them. Sancheong, famous for the herbs of Mount Jiri, built this hillside park around the book. See old physicians' tools in the museum, then make a scented herb pouch or soak your feet. Mureunggyo, a suspension bridge framed by hexagons, opens up the mountain view.
  ja:
    name: 東医宝鑑村
    description: '『東医宝鑑』は、王の侍医だった許浚が1610年に完成させた医学書で、ユネスコの「世界の記憶」に登録されています。治療より養生を重んじ、庶民にも分かるよう薬草の名をハングルでも記しました。智異山の薬草で知られる山清は、山の麓にこの本をテーマにした公園を造りました。博物館で昔の医師の道具を見た後は、薬草の香り袋作りや足湯をお試しください。六角形の枠が連なるつり橋、武陵橋からは山々を見渡せます。'
  zh-Hans:
    name: 东医宝鉴村
    description: '《东医宝鉴》是御医许浚于1610年编成的医书，已列入联合国教科文组织《世界记忆名录》。它主张养生先于治病，还用韩文标注药草名称，好让百姓也能看懂。以智异山药草闻名的山清郡，在山坡上建起了这座以该书为主题的园区。在博物馆看过古代医师的器具后，可以做个药草香囊，或泡一泡脚。走上由六边形框架连成的吊桥武陵桥，群山便在眼前展开。'
  es:
    name: Aldea Donguibogam
    description: El Donguibogam es una enciclopedia médica terminada en 1610 por el médico real Heo Jun e inscrita en la Memoria del Mundo de la Unesco. Anteponía la prevención a la cura y daba los nombres de las hierbas en alfabeto coreano para que el pueblo pudiera usarlas. Sancheong, famoso por las plantas del monte Jiri, dedicó al libro este parque en la ladera. Vea el instrumental antiguo del museo y luego prepare un saquito aromático o dese un baño de pies. El puente colgante Mureunggyo, de marcos hexagonales, se abre a las montañas.
  pt:
    name: Vila Donguibogam
    description: O Donguibogam é uma enciclopédia médica concluída em 1610 pelo médico real Heo Jun e inscrita na Memória do Mundo da Unesco. Punha a prevenção antes da cura e trazia os nomes das ervas no alfabeto coreano, para que o povo pudesse usá-las. Sancheong, famosa pelas plantas do monte Jiri, dedicou ao livro este parque na encosta. Veja os instrumentos antigos no museu e depois monte um sachê aromático ou faça um escalda-pés. A ponte pênsil Mureunggyo, de aros hexagonais, abre a vista para as montanhas.
  vi:
    name: Làng Donguibogam
    description: Donguibogam, tức Đông y bảo giám, là bộ sách y học do ngự y Heo Jun hoàn thành năm 1610, nay thuộc danh mục Ký ức Thế giới của UNESCO. Sách coi phòng bệnh hơn chữa bệnh và ghi tên thảo dược bằng chữ Hàn để dân thường cũng dùng được. Sancheong, vùng nổi tiếng với dược liệu núi Jiri, đã xây công viên bên sườn núi theo chủ đề này. Hãy xem dụng cụ thầy thuốc xưa trong bảo tàng, rồi làm túi thơm hoặc ngâm chân. Cầu treo Mureunggyo với các khung lục giác mở ra cảnh núi non.
  th:
    name: หมู่บ้านทงอึยโบกัม
    description: ทงอึยโบกัมคือตำราแพทย์ที่หมอหลวงฮอจุนเขียนเสร็จใน ค.ศ. 1610 และเป็นมรดกความทรงจำแห่งโลกของยูเนสโก ตำรานี้ถือว่าการป้องกันมาก่อนการรักษา และเขียนชื่อสมุนไพรด้วยอักษรเกาหลีให้ชาวบ้านอ่านได้ ซันชองซึ่งขึ้นชื่อเรื่องสมุนไพรเขาชีรีจึงสร้างสวนบนไหล่เขาตามแนวคิดของตำรา ชมเครื่องมือหมอโบราณในพิพิธภัณฑ์แล้ว ลองทำถุงหอมสมุนไพรหรือแช่เท้า สะพานแขวนมูรึงกโยที่มีกรอบหกเหลี่ยมเปิดให้เห็นทิวเขากว้างไกล
  id:
    name: Desa Donguibogam
    description: Donguibogam adalah ensiklopedia kedokteran yang dirampungkan tabib istana Heo Jun pada 1610 dan kini tercatat sebagai Ingatan Dunia UNESCO. Kitab ini mendahulukan pencegahan dan menuliskan nama herbal dalam aksara Korea agar rakyat biasa dapat memakainya. Sancheong, yang terkenal dengan tanaman obat Gunung Jiri, membangun taman di lereng ini bertemakan kitab tersebut. Lihat peralatan tabib di museum, lalu buat kantong wangi atau rendam kaki. Jembatan gantung Mureunggyo yang berbingkai segi enam menyajikan panorama pegunungan.
