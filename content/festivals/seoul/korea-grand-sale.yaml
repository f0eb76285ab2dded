id: tour-2630385
region: seoul
lat: 37.563412
lng: 126.982888
address: 서울특별시 중구 명동길 14
importance: 2
startDate: '2026-12-23'
endDate: '2027-02-13'
texts:
  ko:
    name: 코리아그랜드세일
    description: 겨울에 한국을 찾는 외국인 여행자를 위해 마련한 쇼핑과 문화의 축제입니다. 상점뿐 아니라 항공과 숙박, 식당, 미용, 체험 프로그램까지 여러 업체가 혜택을 내놓습니다. 한곳에서만 열리는 행사가 아니므로 서울 명동의 웰컴센터부터 들르면 편합니다. 쿠폰을 받고 일정에 맞는 혜택을 물어보시기 바랍니다.
  en:
    name: Korea Grand Sale
    description: This shopping and culture festival is designed for foreign travelers who visit Korea in winter. Offers extend beyond shops to flights, hotels, restaurants, beauty services and hands-on programs. Since it is spread over many locations, the welcome center in Myeongdong, Seoul, is the easiest starting point. Pick up coupons there and ask which deals suit your itinerary.
  ja:
    name: コリアグランドセール
    description: 冬に韓国を訪れる外国人旅行者のための、買い物と文化の祭典です。お店だけでなく、航空、宿泊、飲食、美容、体験プログラムまで幅広い特典がそろいます。会場は一か所ではないため、まずソウル明洞のウェルカムセンターに寄ると便利です。クーポンを受け取り、旅程に合う特典を尋ねてみてください。
  zh-Hans:
    name: 韩国购物季
    description: 这是专为冬季访韩的外国游客举办的购物文化节。优惠不限于商店，还涵盖航空、住宿、餐饮、美容和体验项目。活动分布在许多地方，先到首尔明洞的欢迎中心最为方便。在那里领取优惠券，再问问哪些礼遇适合自己的行程。
  es:
    name: Korea Grand Sale
    description: Este festival de compras y cultura está pensado para los extranjeros que visitan Corea en invierno. Las ofertas abarcan tiendas, vuelos, hoteles, restaurantes, servicios de belleza y actividades. Como se reparte por muchos lugares, lo más cómodo es empezar en el centro de bienvenida de Myeongdong, en Seúl. Recoja allí cupones y pregunte qué ventajas encajan en su ruta.
  pt:
    name: Korea Grand Sale
    description: Este festival de compras e cultura foi pensado para os estrangeiros que visitam a Coreia no inverno. As ofertas abrangem lojas, voos, hotéis, restaurantes, serviços de beleza e atividades. Como se espalha por muitos lugares, o mais prático é começar pelo centro de boas-vindas de Myeongdong, em Seul. Pegue cupons ali e pergunte quais vantagens combinam com seu roteiro.
  vi:
    name: Lễ hội mua sắm Korea Grand Sale
    description: Lễ hội mua sắm và văn hóa này dành cho du khách nước ngoài đến Hàn Quốc vào mùa đông. Ưu đãi không chỉ có ở cửa hàng mà cả vé máy bay, khách sạn, nhà hàng, làm đẹp và trải nghiệm. Vì chương trình trải ra nhiều nơi, tiện nhất là ghé trung tâm đón khách ở Myeongdong, Seoul trước. Hãy nhận phiếu giảm giá và hỏi ưu đãi hợp với lịch trình.
  th:
    name: โคเรียแกรนด์เซล
    description: เทศกาลช้อปปิงและวัฒนธรรมนี้จัดเพื่อชาวต่างชาติที่มาเที่ยวเกาหลีในฤดูหนาว สิทธิพิเศษครอบคลุมทั้งร้านค้า เที่ยวบิน ที่พัก ร้านอาหาร ความงาม และกิจกรรมต่าง ๆ งานกระจายอยู่หลายแห่ง จึงควรเริ่มที่ศูนย์ต้อนรับในย่านมยองดงของโซล รับคูปองที่นั่นแล้วสอบถามข้อเสนอที่เข้ากับแผนเดินทางได้เลย
  id:
    name: Korea Grand Sale
    description: Festival belanja dan budaya ini ditujukan bagi wisatawan asing yang datang ke Korea pada musim dingin. Penawarannya mencakup toko, penerbangan, hotel, restoran, layanan kecantikan, dan aneka kegiatan. Karena tersebar di banyak tempat, paling mudah memulai dari pusat penyambutan di Myeongdong, Seoul. Ambil kupon di sana dan tanyakan promo yang sesuai dengan rencana Anda.
