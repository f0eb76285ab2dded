- id: 2005-national-museum-opens-in-yongsan
  year: 2005
  calendar: gregorian
  placeIds: [tour-129703]
  source:
    dataset: kowiki-article
    reference: 국립중앙박물관
  texts:
    ko:
      title: 국립중앙박물관, 용산에 문을 열다
      summary: 광복 뒤 예순 해 동안 여러 건물을 옮겨 다닌 국립중앙박물관이 용산의 새집에서 개관했습니다. 미군 기지였던 땅에 선 이 건물은 십층 석탑이 실내에 들어설 만큼 큽니다.
    en:
      title: The National Museum opens in Yongsan
      summary: After sixty years of moving from building to building, the National Museum of Korea opened its permanent home. Built on former American military land, it is large enough to hold a ten-storey stone pagoda in its main corridor.
    ja:
      title: 国立中央博物館が龍山に開館
      summary: 六十年にわたり移転を重ねた国立中央博物館が、龍山の新館で開館しました。米軍基地の跡地に立つ建物は、十層の石塔が中央通路に収まるほどの大きさです。
    zh-Hans:
      title: 国立中央博物馆在龙山开馆
      summary: 六十年间屡次搬迁的国立中央博物馆在龙山新址开馆。馆舍建在原美军用地上，大到足以把一座十层石塔放进馆内的主通道。
    es:
      title: El Museo Nacional abre en Yongsan
      summary: Tras sesenta años de mudanzas, el Museo Nacional de Corea estrenó sede definitiva. Construida en antiguos terrenos militares estadounidenses, alberga en su pasillo central una pagoda de piedra de diez pisos.
    pt:
      title: O Museu Nacional abre em Yongsan
      summary: Após sessenta anos de mudanças, o Museu Nacional da Coreia inaugurou sua sede definitiva. Erguida em antigo terreno militar americano, abriga em seu corredor central um pagode de pedra de dez andares.
    vi:
      title: Bảo tàng Quốc gia mở cửa ở Yongsan
      summary: Sau sáu mươi năm dời chỗ nhiều lần, Bảo tàng Quốc gia Hàn Quốc có trụ sở cố định. Xây trên đất căn cứ Mỹ cũ, tòa nhà đủ lớn để chứa cả tháp đá mười tầng trong hành lang chính.
    th:
      title: พิพิธภัณฑสถานแห่งชาติเปิดที่ยงซาน
      summary: หลังย้ายไปมาหกสิบปี พิพิธภัณฑสถานแห่งชาติเกาหลีเปิดอาคารถาวร อาคารบนที่ดินฐานทัพสหรัฐเดิมนี้ใหญ่พอจะตั้งเจดีย์หินสิบชั้นไว้ในโถงทางเดินหลัก
    id:
      title: Museum Nasional dibuka di Yongsan
      summary: Setelah enam puluh tahun berpindah-pindah, Museum Nasional Korea membuka gedung tetapnya. Berdiri di bekas lahan militer Amerika, gedung itu cukup besar untuk memuat pagoda batu sepuluh tingkat di lorong utamanya.
- id: 1752-birth-of-king-jeongjo
  year: 1752
  calendar: gregorian
  lunarDate: { year: 1752, month: 9, day: 22 }
  placeIds: [tour-126511]
  source:
    dataset: kowiki-article
    reference: 조선 정조
  texts:
    ko:
      title: 정조가 태어나다
      summary: 사도세자와 혜경궁 홍씨의 아들로, 조선 후기의 문예 부흥을 이끌 정조가 창경궁 경춘전에서 태어났습니다. 아버지는 용이 드는 꿈을 꾸고 그 모습을 벽에 그렸다고 전합니다.
    en:
      title: The future King Jeongjo is born
      summary: Jeongjo, who would lead a late flowering of Joseon culture, was born in Gyeongchunjeon Hall at Changgyeonggung Palace. His father, Prince Sado, is said to have dreamed of a dragon beforehand and painted it for the wall.
    ja:
      title: 正祖の誕生
      summary: 朝鮮後期の文化の隆盛を導く正祖が、昌慶宮の景春殿で生まれました。父の思悼世子は竜の夢を見て、その姿を壁に描いたと伝わります。
    zh-Hans:
      title: 正祖诞生
      summary: 日后引领朝鲜后期文化复兴的正祖生于昌庆宫景春殿。据说父亲思悼世子事先梦见神龙，并把它画在了墙上。
    es:
      title: Nace el futuro rey Jeongjo
      summary: Jeongjo, impulsor de un tardío florecimiento cultural de Joseon, nació en la sala Gyeongchunjeon del Palacio Changgyeonggung. Se cuenta que su padre, el príncipe Sado, soñó antes con un dragón y lo pintó para la pared.
    pt:
      title: Nasce o futuro rei Jeongjo
      summary: Jeongjo, que promoveria um florescimento cultural tardio de Joseon, nasceu no salão Gyeongchunjeon do Palácio Changgyeonggung. Conta-se que seu pai, o príncipe Sado, sonhou antes com um dragão e o pintou para a parede.
    vi:
      title: Vua Jeongjo chào đời
      summary: Jeongjo, người chấn hưng văn hóa cuối thời Joseon, sinh tại điện Gyeongchunjeon trong Cung điện Changgyeonggung. Tương truyền cha ông là Thế tử Sado trước đó mộng thấy rồng và vẽ lại lên tường.
    th:
      title: พระเจ้าชองโจประสูติ
      summary: พระเจ้าชองโจผู้ฟื้นฟูวัฒนธรรมโชซอนยุคปลายประสูติที่ตำหนักคยองชุนจอนในพระราชวังชังกยองกุง เล่ากันว่าองค์ชายซาโดพระบิดาฝันเห็นมังกรก่อนการประสูติและวาดไว้บนผนัง
    id:
      title: Calon Raja Jeongjo lahir
      summary: Jeongjo, penggerak kebangkitan budaya pada akhir masa Joseon, lahir di Balai Gyeongchunjeon, Istana Changgyeonggung. Konon ayahnya, Pangeran Sado, sebelumnya bermimpi tentang naga lalu melukiskannya di dinding.
