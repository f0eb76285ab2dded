id: tour-264353
region: seoul
lat: 37.575462
lng: 126.983523
address: 서울특별시 종로구 인사동길 62
importance: 3
category: culture
placeType: street
petPolicy: partial
texts:
  ko:
    name: 인사동
    description: 붓과 먹, 한지와 도자기를 찾는다면 인사동이 제격입니다. 조선 시대에 궁중 그림을 맡은 도화서가 가까이 있었고, 20세기 초에는 골동품상이 모여들었으며, 그 뒤를 화랑들이 이었습니다. 간판을 올려다보면 외국 브랜드도 한글로 이름을 적어 놓았습니다. 쌈지길에서는 마당을 감아 오르는 경사로를 따라 공예 가게들을 구경할 수 있습니다. 큰길만 걷지 말고 좁은 골목으로 들어가 보십시오. 한옥 찻집에서 진한 대추차나 새콤한 오미자차를 냅니다.
  en:
    name: Insadong
    description: For brushes, ink, mulberry paper and ceramics, Seoul comes to Insadong. The Joseon court's bureau of painting stood nearby, antique dealers gathered in the early twentieth century, and art galleries followed. Look up at the shop signs, where even foreign brands spell their names in the Korean alphabet. At Ssamziegil, a ramp winds around a courtyard past rows of craft shops. Be sure to leave the main street for the narrow alleys, where teahouses in old homes serve thick jujube tea and tart omija berry tea.
  ja:
    name: 仁寺洞
    description: 筆や墨、韓紙、陶磁器を探すなら仁寺洞です。朝鮮時代には宮廷の絵画を担う図画署が近くにあり、20世紀初めに骨董商が集まり、続いて画廊が増えました。看板を見上げると、海外ブランドも店名をハングルで記しています。サムジキルでは、中庭を巡って上るスロープ沿いに工芸品の店をのぞけます。大通りだけでなく、細い路地にも入ってみてください。韓屋の茶屋が、濃厚ななつめ茶や甘酸っぱい五味子茶を出してくれます。
  zh-Hans:
    name: 仁寺洞
    description: 要买笔墨、韩纸和陶瓷，首尔人会来仁寺洞。朝鲜时代掌管宫廷绘画的图画署就在附近，20世纪初古董商聚集于此，画廊也随之而来。抬头看看招牌，连外国品牌都用韩文书写店名。在森吉街，一条坡道绕着中庭盘旋而上，沿途都是手工艺小店。别只逛主街，也请拐进窄巷，那里的韩屋茶馆供应浓稠的红枣茶和酸甜的五味子茶。
  es:
    name: Insadong
    description: 'Seúl viene a Insadong en busca de pinceles, tinta, papel de morera y cerámica. Cerca estuvo la oficina de pintura de la corte de Joseon; a principios del siglo veinte llegaron los anticuarios y después, las galerías. Mire los rótulos: hasta las marcas extranjeras escriben su nombre en alfabeto coreano. En Ssamziegil, una rampa sube alrededor de un patio entre tiendas de artesanía. No deje de adentrarse en los callejones, donde las casas de té, en viviendas antiguas, sirven una espesa infusión de azufaifa y otra ácida de bayas omija.'
  pt:
    name: Insadong
    description: 'É em Insadong que Seul procura pincéis, tinta, papel de amoreira e cerâmica. O ateliê de pintura da corte de Joseon ficava perto; no início do século vinte chegaram os antiquários e, depois, as galerias. Observe as placas: até marcas estrangeiras escrevem o nome no alfabeto coreano. No Ssamziegil, uma rampa sobe em volta de um pátio entre lojas de artesanato. Não deixe de entrar nos becos, onde casas de chá em residências antigas servem um denso chá de jujuba e o azedinho chá de omija.'
  vi:
    name: Phố Insadong
    description: 'Muốn tìm bút lông, mực, giấy hanji hay đồ gốm, người Seoul đến Insadong. Họa viện của triều đình Joseon từng ở gần đây, đầu thế kỷ 20 giới buôn đồ cổ tụ về, rồi các phòng tranh nối gót. Hãy ngước nhìn biển hiệu: ngay cả thương hiệu nước ngoài cũng viết tên bằng chữ Hàn. Ở Ssamziegil, một lối dốc uốn quanh sân trong đưa bạn qua dãy hàng thủ công. Đừng quên rời phố chính để vào ngõ nhỏ, nơi các quán trà trong nhà cổ phục vụ trà táo đỏ sánh đặc và trà ngũ vị tử chua dịu.'
  th:
    name: ย่านอินซาดง
    description: หากต้องการพู่กัน หมึก กระดาษสา หรือเครื่องเคลือบ ชาวโซลจะมาที่อินซาดง กรมช่างเขียนของราชสำนักโชซอนเคยตั้งอยู่ใกล้ ๆ ต้นศตวรรษที่ 20 พ่อค้าของเก่ามารวมตัวกัน แล้วหอศิลป์ก็ตามมา ลองเงยดูป้ายร้าน แม้แต่แบรนด์ต่างชาติก็เขียนชื่อด้วยอักษรเกาหลี ที่ซัมจีกิลมีทางลาดวนรอบลานผ่านร้านงานฝีมือ อย่าลืมออกจากถนนใหญ่เข้าตรอกแคบ ซึ่งมีร้านน้ำชาในบ้านเก่าเสิร์ฟชาพุทราเข้มข้นและชาโอมีจารสเปรี้ยว
  id:
    name: Insadong
    description: 'Untuk kuas, tinta, kertas murbei, dan keramik, warga Seoul datang ke Insadong. Biro lukis istana Joseon dahulu berada di dekat sini, pedagang barang antik berkumpul pada awal abad ke-20, lalu galeri seni menyusul. Lihatlah papan toko: merek asing pun menulis namanya dalam aksara Korea. Di Ssamziegil, jalur landai melingkari halaman melewati deretan toko kerajinan. Jangan lupa masuk ke gang-gang sempit, tempat kedai di rumah tua menyajikan teh jujube yang kental dan teh buah omija yang asam segar.'
