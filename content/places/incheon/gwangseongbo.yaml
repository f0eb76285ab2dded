id: tour-127213
region: incheon
lat: 37.664124
lng: 126.530232
address: 인천광역시 강화군 불은면 해안동로466번길 27
importance: 2
category: history
placeType: fortress
designation: historic-site
era: joseon
texts:
  ko:
    name: 광성보
    description: 눈앞의 좁은 바다는 배가 서울로 들어가는 길목이었고, 조선은 1658년 이곳에 요새를 두었습니다. 1871년 신미양요 때 통상을 요구하며 온 미국 함대가 포격을 퍼붓고 병력을 상륙시켰습니다. 어재연 장군과 병사들은 낡은 무기로 끝까지 맞서다 대부분 전사했습니다. 성문을 지나 소나무 길을 걸으면 장군 형제를 기리는 비각과 이름 모를 병사들의 무덤이 나옵니다. 바다로 머리를 내민 용두돈대까지 가서, 발아래 소용돌이치는 물살을 내려다보십시오.
  en:
    name: Gwangseongbo Fort
    description: The narrow strait before you was the sea road to Seoul, and Joseon placed this fort here in 1658. In 1871, an American squadron seeking to open trade shelled it and sent troops ashore. General Eo Jae-yeon and his men fought on with outdated weapons, and most were killed. Beyond the gate, a pine-shaded path passes a memorial to the general and his brother, and the graves of unnamed soldiers. Continue to Yongdu Dondae, an outpost jutting into the channel, and watch the current swirl below.
  ja:
    name: 広城堡
    description: 目の前の狭い海峡はソウルへ向かう船の通り道で、朝鮮王朝は1658年にこの砦を置きました。1871年、通商を求めて来航したアメリカ艦隊が砲撃し、部隊を上陸させます。魚在淵将軍と兵士たちは旧式の武器で戦い抜き、大半が戦死しました。城門の先の松林の道には、将軍兄弟をたたえる碑と、名も分からない兵士たちの墓があります。海峡に突き出た龍頭墩台まで進み、足元で渦巻く潮の流れをご覧ください。
  zh-Hans:
    name: 广城堡
    description: 眼前狭窄的海峡是船只通往首尔的要道，朝鲜王朝于1658年在此设堡。1871年，前来要求通商的美国舰队炮轰这里，并派兵登陆。鱼在渊将军和士兵们用陈旧的武器抵抗到底，大多阵亡。穿过城门，松荫小路旁有纪念将军兄弟的碑阁和无名士兵的坟墓。请一直走到伸入海峡的龙头墩台，看看脚下翻卷的急流。
  es:
    name: Fuerte Gwangseongbo
    description: El estrecho que tiene delante era la ruta marítima a Seúl, y Joseon situó aquí este fuerte en 1658. En 1871, una escuadra estadounidense que buscaba abrir el comercio lo bombardeó y desembarcó tropas. El general Eo Jae-yeon y sus hombres resistieron con armas anticuadas, y la mayoría murió. Tras la puerta, un sendero entre pinos pasa por el monumento al general y a su hermano y por las tumbas de soldados anónimos. Continúe hasta Yongdu Dondae, un puesto que se adentra en el canal, y observe los remolinos de la corriente.
  pt:
    name: Forte Gwangseongbo
    description: O estreito à sua frente era a rota marítima para Seul, e Joseon instalou aqui este forte em 1658. Em 1871, uma esquadra americana que buscava abrir o comércio o bombardeou e desembarcou tropas. O general Eo Jae-yeon e seus homens resistiram com armas ultrapassadas, e a maioria morreu. Depois do portão, uma trilha entre pinheiros passa pelo memorial ao general e a seu irmão e pelas sepulturas de soldados anônimos. Continue até Yongdu Dondae, posto que avança sobre o canal, e observe os redemoinhos da correnteza.
  vi:
    name: Pháo đài Gwangseongbo
    description: Eo biển hẹp trước mặt là đường thủy vào Seoul, nên Joseon đặt pháo đài ở đây năm 1658. Năm 1871, một hạm đội Mỹ đến đòi mở cửa thông thương đã nã pháo rồi cho quân đổ bộ. Tướng Eo Jae-yeon và binh sĩ chiến đấu đến cùng bằng vũ khí lạc hậu, phần lớn tử trận. Qua cổng thành, lối đi dưới rặng thông dẫn qua nhà bia tưởng niệm hai anh em vị tướng và mộ những người lính vô danh. Hãy đi tiếp tới đồn Yongdu Dondae nhô ra eo biển và ngắm dòng nước xoáy bên dưới.
  th:
    name: ป้อมควังซองโบ
    description: ช่องแคบตรงหน้าเคยเป็นเส้นทางเรือเข้าสู่โซล โชซอนจึงตั้งป้อมนี้ใน ค.ศ. 1658 ต่อมาใน ค.ศ. 1871 กองเรืออเมริกันที่มาเรียกร้องให้เปิดการค้าได้ระดมยิงและส่งทหารขึ้นฝั่ง แม่ทัพออแจยอนกับทหารสู้จนถึงที่สุดด้วยอาวุธล้าสมัย และส่วนใหญ่เสียชีวิต พ้นประตูป้อมไป ทางใต้ร่มสนจะผ่านอนุสรณ์ของแม่ทัพกับน้องชายและหลุมศพทหารนิรนาม เดินต่อไปถึงป้อมย่อยยงดูดนแดที่ยื่นสู่ช่องแคบ แล้วมองกระแสน้ำวนเบื้องล่าง
  id:
    name: Benteng Gwangseongbo
    description: Selat sempit di hadapan Anda dahulu merupakan jalur laut ke Seoul, dan Joseon menempatkan benteng ini pada 1658. Pada 1871, armada Amerika yang menuntut pembukaan perdagangan membombardirnya dan mendaratkan pasukan. Jenderal Eo Jae-yeon dan prajuritnya terus melawan dengan senjata usang, dan sebagian besar gugur. Selepas gerbang, jalan berpinus melewati tugu bagi sang jenderal dan adiknya serta makam prajurit tak dikenal. Teruslah ke Yongdu Dondae, pos yang menjorok ke selat, dan lihat arus berpusar di bawahnya.
