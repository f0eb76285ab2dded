id: tour-2782658
region: busan
lat: 35.1976
lng: 129.2296
address: 부산광역시 기장군 기장읍 시랑리 62-22
importance: 2
category: nature
placeType: coast
isTop100: true
texts:
  ko:
    name: 오시리아 해안산책로
    description: 외국어처럼 들리는 오시리아는 이 해안의 두 명소, 오랑대와 시랑대에서 첫 글자를 딴 이름입니다. 부산으로 오시라는 뜻도 담았습니다. 안쪽에는 놀이공원과 쇼핑몰, 호텔이 모인 관광단지가 있지만, 바닷가의 이 길에서는 들꽃과 소나무, 파도 소리가 먼저입니다. 길이 완만해 아이와 걷기에도 좋습니다. 오랑대의 갯바위 꼭대기에 올라앉은 작은 사당을 찾아보십시오. 바다를 다스리는 용왕을 모신 곳으로, 그 뒤로 해가 떠오릅니다.
  en:
    name: Osiria Coastal Walk
    description: Osiria sounds foreign, but it combines the first syllables of two local outcrops, Orangdae and Sirangdae, and echoes a Korean phrase meaning please come. Inland lies the resort district of the same name, with its amusement park, shopping malls and hotels. Along this gentle shoreline path, easy enough for children, wildflowers, pines and the sound of surf take over. At Orangdae, look for a tiny shrine perched on a sea rock. It honours the Dragon King, ruler of the waters, and the sun rises behind it.
  ja:
    name: オシリア海岸遊歩道
    description: 外国語のように聞こえるオシリアは、この海岸の二つの名所、オランデとシランデの頭文字を取った名前で、韓国語の「おいでください」にも掛けています。内陸には遊園地やショッピングモール、ホテルが集まる同名の観光団地がありますが、海辺のこの道の主役は野の花と松、波の音です。なだらかで子どもも歩けます。オランデの岩の頂にある小さなほこらを探してみてください。海を治める龍王をまつり、その背後から朝日が昇ります。
  zh-Hans:
    name: 奥西利亚海岸步道
    description: '“奥西利亚”听起来像外语，其实取自这段海岸两处名胜五郎台和侍郎台的韩语首音，也与韩语的“请来吧”谐音。内陆是同名的旅游区，游乐园、购物中心和酒店云集；而在这条平缓得连孩子也能轻松走完的海边小路上，主角是野花、松林和涛声。走到五郎台，请找一找礁石顶上的小祠堂。那里供奉着掌管大海的龙王，朝阳正从它背后升起。'
  es:
    name: Paseo Costero de Osiria
    description: Osiria suena extranjero, pero une las primeras sílabas de dos peñascos locales, Orangdae y Sirangdae, y evoca una frase coreana que significa vengan. Tierra adentro queda el complejo turístico homónimo, con parque de atracciones, centros comerciales y hoteles. En este suave camino litoral, apto para niños, mandan las flores silvestres, los pinos y el rumor de las olas. En Orangdae, busque un diminuto santuario encaramado a una roca. Honra al Rey Dragón, señor de las aguas, y el sol sale a su espalda.
  pt:
    name: Passeio Costeiro de Osiria
    description: Osiria soa estrangeiro, mas junta as primeiras sílabas de dois rochedos locais, Orangdae e Sirangdae, e lembra uma expressão coreana que significa venham. Para o interior fica o complexo turístico de mesmo nome, com parque de diversões, shoppings e hotéis. Neste caminho suave à beira-mar, bom até para crianças, quem manda são as flores silvestres, os pinheiros e o som das ondas. Em Orangdae, procure um santuário minúsculo no topo de uma rocha. Ele homenageia o Rei Dragão, senhor das águas, e o sol nasce logo atrás.
  vi:
    name: Đường dạo ven biển Osiria
    description: Osiria nghe như tiếng nước ngoài, nhưng được ghép từ âm đầu của hai ghềnh đá Orangdae và Sirangdae, đồng thời gợi câu mời đến chơi trong tiếng Hàn. Phía trong là khu du lịch cùng tên với công viên giải trí, trung tâm mua sắm và khách sạn. Còn trên lối ven biển thoai thoải mà trẻ em cũng đi được này, chỉ có hoa dại, thông và tiếng sóng. Đến Orangdae, hãy tìm ngôi miếu nhỏ trên đỉnh mỏm đá. Miếu thờ Long Vương cai quản biển cả, và mặt trời mọc ngay phía sau.
  th:
    name: ทางเดินเลียบทะเลโอซีเรีย
    description: โอซีเรียฟังเหมือนภาษาต่างประเทศ แต่มาจากพยางค์แรกของโขดหินสองแห่งคือโอรังแดและชีรังแด ทั้งยังพ้องกับคำเกาหลีที่แปลว่าเชิญมา ด้านในเป็นเขตท่องเที่ยวชื่อเดียวกัน มีสวนสนุก ห้างสรรพสินค้า และโรงแรม ส่วนทางริมทะเลที่เด็กก็เดินได้สายนี้มีดอกไม้ป่า ต้นสน และเสียงคลื่นเป็นตัวเอก ที่โอรังแด ลองมองหาศาลเล็ก ๆ บนยอดโขดหิน ซึ่งบูชาพญามังกรเจ้าสมุทร และมีดวงอาทิตย์ขึ้นอยู่เบื้องหลัง
  id:
    name: Jalur Pesisir Osiria
    description: Osiria terdengar asing, tetapi merupakan gabungan suku kata pertama dua karang setempat, Orangdae dan Sirangdae, sekaligus mirip ungkapan Korea untuk silakan datang. Di sisi darat ada kawasan wisata bernama sama, dengan taman hiburan, mal, dan hotel. Di jalur pantai landai yang ramah anak ini, Anda ditemani bunga liar, pinus, dan debur ombak. Di Orangdae, carilah kuil mungil di puncak karang. Kuil itu dipersembahkan bagi Raja Naga, penguasa lautan, dan matahari terbit di belakangnya.
