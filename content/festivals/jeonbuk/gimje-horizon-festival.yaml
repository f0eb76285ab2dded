id: tour-574285
region: jeonbuk
lat: 35.754022
lng: 126.852272
address: 전북특별자치도 김제시 부량면 벽골제로 442
importance: 2
startDate: '2026-10-01'
endDate: '2026-10-05'
texts:
  ko:
    name: 김제지평선축제
    description: 산이 많은 한국에서 김제는 드물게 하늘과 들이 맞닿는 곳입니다. 벼가 누렇게 익으면 고대 저수지의 둑인 벽골제에서 농경 문화 축제가 열립니다. 낫으로 벼를 베고 메뚜기를 잡고 아궁이에 햅쌀밥을 지어 볼 수 있습니다. 전설 속 두 용의 싸움을 구경한 뒤 풍년을 비는 줄다리기에 힘을 보태 보시기 바랍니다.
  en:
    name: Gimje Horizon Festival
    description: In mountainous Korea, Gimje is a rare place where fields meet the sky. When the rice turns gold, farming traditions are celebrated at Byeokgolje, the embankment of an ancient reservoir. You can reap with a sickle, catch grasshoppers and cook new rice over a wood fire. Watch two legendary dragons do battle, then join the tug-of-war for a good harvest.
  ja:
    name: 金堤地平線祭り
    description: 山の多い韓国で、金堤は空と田が接する珍しい土地です。稲が黄金色に実ると、古代の貯水池の堤、碧骨堤で農耕文化の祭りが開かれます。鎌で稲を刈り、イナゴを捕り、かまどで新米を炊く体験ができます。伝説の二頭の竜の戦いを見たら、豊作を願う綱引きに加わってみてください。
  zh-Hans:
    name: 金堤地平线节
    description: 在多山的韩国，金堤是少有的能看到天地相接的地方。稻子金黄时，古代水库的堤坝碧骨堤便办起农耕文化节。可以挥镰割稻、捉蚂蚱，用柴灶煮一锅新米饭。看过传说中的双龙相斗，再为祈求丰年的拔河出一份力。
  es:
    name: Festival del Horizonte de Gimje
    description: En la montañosa Corea, Gimje es uno de los pocos lugares donde el campo toca el cielo. Cuando el arroz se dora, se celebran las tradiciones agrícolas en Byeokgolje, dique de un antiguo embalse. Puede segar con hoz, atrapar saltamontes y cocer arroz nuevo con leña. Vea luchar a dos dragones legendarios y tire de la soga por una buena cosecha.
  pt:
    name: Festival do Horizonte de Gimje
    description: Na montanhosa Coreia, Gimje é um dos raros lugares onde o campo encontra o céu. Quando o arroz doura, as tradições agrícolas são celebradas em Byeokgolje, dique de um antigo reservatório. Você pode ceifar com foice, pegar gafanhotos e cozinhar arroz novo no fogão a lenha. Veja a luta de dois dragões lendários e entre no cabo de guerra pela boa colheita.
  vi:
    name: Lễ hội đường chân trời Gimje
    description: Ở Hàn Quốc nhiều núi, Gimje là nơi hiếm hoi đồng ruộng chạm chân trời. Khi lúa chín vàng, hội nhà nông mở tại Byeokgolje, con đê của một hồ chứa cổ. Bạn có thể gặt bằng liềm, bắt châu chấu và thổi cơm mới trên bếp củi. Xem hai con rồng trong truyền thuyết giao đấu xong, hãy góp sức kéo co cầu mùa.
  th:
    name: เทศกาลขอบฟ้าคิมเจ
    description: ในเกาหลีที่เต็มไปด้วยภูเขา คิมเจเป็นไม่กี่แห่งที่ทุ่งนาจรดขอบฟ้า เมื่อข้าวสุกเหลือง งานฉลองวิถีชาวนาจะจัดที่พย็อกกลเจ คันกั้นอ่างเก็บน้ำโบราณ ผู้มาเยือนได้เกี่ยวข้าวด้วยเคียว จับตั๊กแตน และหุงข้าวใหม่บนเตาฟืน ชมศึกมังกรสองตัวตามตำนานแล้วไปร่วมชักเย่อขอความอุดมสมบูรณ์
  id:
    name: Festival Cakrawala Gimje
    description: Di Korea yang bergunung-gunung, Gimje adalah tempat langka yang sawahnya bertemu langit. Saat padi menguning, tradisi tani dirayakan di Byeokgolje, tanggul sebuah waduk kuno. Anda dapat menuai dengan sabit, menangkap belalang, dan menanak beras baru di tungku kayu. Tonton pertarungan dua naga legendaris, lalu ikuti tarik tambang demi panen yang baik.
