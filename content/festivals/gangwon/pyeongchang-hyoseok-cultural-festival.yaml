id: tour-507635
region: gangwon
lat: 37.614042
lng: 128.371595
address: 강원특별자치도 평창군 봉평면 이효석길 157
importance: 2
startDate: '2026-09-04'
endDate: '2026-09-13'
texts:
  ko:
    name: 평창효석문화제
    description: 작가 이효석은 메밀꽃 필 무렵이라는 단편에서 달빛 아래의 꽃밭을 소금을 뿌린 모습에 빗댔습니다. 그의 고향이자 소설의 무대인 봉평은 초가을마다 정말 그렇게 하얘집니다. 1999년에 시작된 축제에서는 소설 속 장돌뱅이처럼 메밀밭과 개울, 물레방앗간을 지나 걷습니다. 장터의 메밀국수와 메밀전도 맛보시기 바랍니다.
  en:
    name: Pyeongchang Hyoseok Buckwheat Flower Festival
    description: In his story When Buckwheat Flowers Bloom, Lee Hyo-seok likened the moonlit fields to scattered salt. Bongpyeong, his hometown and the story's setting, turns just that white each early autumn. At this festival, begun in 1999, you follow his wandering peddlers past fields, a stream and a watermill. Stop at the market for buckwheat noodles and pancakes.
  ja:
    name: 平昌孝石文化祭
    description: 作家の李孝石は、そばの花咲く頃という短編で、月下の花畑を塩をまいた様子にたとえました。故郷であり物語の舞台でもある蓬坪は、初秋になると本当に真っ白になります。1999年に始まった祭りでは、作中の行商人のように畑や小川、水車小屋を巡ります。市場のそばやそば粉のチヂミも味わってください。
  zh-Hans:
    name: 平昌孝石文化节
    description: 作家李孝石在一篇名为荞麦花开时的短篇小说里，把月光下的花田比作撒了一层盐。他的故乡蓬坪正是故事的舞台，每到初秋果真一片雪白。这个节日始于1999年，游客可以像书中的行商一样，走过花田、溪流和水磨坊。别忘了到集市尝尝荞麦面和荞麦煎饼。
  es:
    name: Festival Hyoseok de la Flor de Alforfón de Pyeongchang
    description: En su cuento Cuando florece el alforfón, Lee Hyo-seok comparó los campos bajo la luna con sal esparcida. Bongpyeong, su pueblo y escenario del relato, se vuelve así de blanco al empezar el otoño. En esta fiesta, creada en 1999, se sigue a sus buhoneros entre campos, un arroyo y un molino. Pruebe en el mercado los fideos y tortitas de alforfón.
  pt:
    name: Festival Hyoseok da Flor de Trigo-Sarraceno de Pyeongchang
    description: No conto Quando o Trigo-Sarraceno Floresce, Lee Hyo-seok comparou os campos ao luar a sal espalhado. Bongpyeong, sua terra e cenário da história, fica branca assim no início do outono. Na festa, criada em 1999, você segue os mascates do conto por campos, um riacho e um moinho. Prove na feira o macarrão e as panquecas de trigo-sarraceno.
  vi:
    name: Lễ hội hoa kiều mạch Hyoseok Pyeongchang
    description: Trong truyện Khi hoa kiều mạch nở, Lee Hyo-seok ví cánh đồng dưới trăng như được rắc muối. Bongpyeong, quê ông và bối cảnh của truyện, trắng đúng như thế mỗi đầu thu. Ở lễ hội có từ năm 1999 này, bạn theo chân những người bán rong trong truyện qua đồng hoa, con suối và cối xay nước. Hãy ghé chợ ăn mì và bánh kiều mạch.
  th:
    name: เทศกาลดอกบักวีตฮโยซอกแห่งพยองชัง
    description: ในเรื่องสั้นยามดอกบักวีตบาน อีฮโยซอกเปรียบทุ่งใต้แสงจันทร์ว่าเหมือนโรยด้วยเกลือ พงพยองซึ่งเป็นบ้านเกิดของเขาและฉากของเรื่องขาวโพลนเช่นนั้นจริงทุกต้นฤดูใบไม้ร่วง งานที่เริ่มใน ค.ศ. 1999 นี้ชวนเดินตามรอยพ่อค้าเร่ในเรื่องผ่านทุ่ง ลำธาร และโรงสีกังหันน้ำ อย่าลืมแวะตลาดชิมบะหมี่และแป้งทอดบักวีต
  id:
    name: Festival Bunga Soba Hyoseok Pyeongchang
    description: Dalam cerpen Saat Bunga Soba Mekar, Lee Hyo-seok mengibaratkan ladang di bawah bulan seperti taburan garam. Bongpyeong, kampung halaman sekaligus latar ceritanya, memang seputih itu setiap awal musim gugur. Di festival yang dimulai pada 1999 ini, Anda mengikuti jejak pedagang kelilingnya melewati ladang, kali, dan kincir air. Cicipi mi dan panekuk soba di pasar.
