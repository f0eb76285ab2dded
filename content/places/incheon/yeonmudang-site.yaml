id: tour-128820
region: incheon
lat: 37.747474
lng: 126.477156
address: 인천광역시 강화군 강화읍 국화리
importance: 2
category: history
placeType: historic-site
era: joseon
texts:
  ko:
    name: 연무당 옛터
    description: 강화산성 서문 곁의 이 풀밭에는 강화의 군사들이 훈련하던 연무당이 있었습니다. 1876년 2월, 일본 군함이 앞바다에 머무는 가운데 조선의 신헌과 일본의 구로다 기요타카가 여기서 강화도 조약을 맺었습니다. 조선의 첫 근대 조약이자 일본에 치외법권을 내준 불평등 조약으로, 부산과 원산, 인천이 차례로 문을 열었습니다. 건물은 사라지고 그날을 새긴 비석이 자리를 지킵니다. 비문을 읽은 뒤 길 건너 서문과 성벽도 둘러보십시오.
  en:
    name: Yeonmudang Site
    description: This lawn beside the west gate of Ganghwa's town wall once held Yeonmudang, the hall where the island's soldiers drilled. Here in February 1876, with Japanese warships offshore, Sin Heon and Kuroda Kiyotaka signed the Treaty of Ganghwa. Korea's first modern treaty was an unequal one that placed Japanese residents beyond Korean law, and it led to the opening of Busan, Wonsan and Incheon. Only a memorial stone marks the spot. After reading it, cross the road to the gate and ramparts.
  ja:
    name: 錬武堂跡
    description: 江華山城の西門のそばにあるこの芝生には、島の兵士が訓練した錬武堂がありました。1876年2月、日本の軍艦が沖に停泊するなか、朝鮮の申櫶と日本の黒田清隆がここで江華島条約を結びました。朝鮮にとって初の近代的な条約であり、日本に治外法権を認めた不平等条約でもあって、釜山、元山、仁川が順に開港しました。建物は失われ、記念碑がその場所を示しています。碑文を読んだら、道の向こうの西門と城壁も訪ねてみてください。
  zh-Hans:
    name: 炼武堂旧址
    description: 江华山城西门旁的这片草地上，曾建有岛上士兵操练用的炼武堂。1876年2月，日本军舰停在近海，朝鲜的申櫶与日本的黑田清隆在此签订《江华岛条约》。这是朝鲜的第一个近代条约，也是给予日本治外法权的不平等条约，釜山、元山和仁川由此相继开港。建筑早已不存，只有一块纪念碑标示原址。读完碑文，不妨到马路对面看看西门和城墙。
  es:
    name: Solar de Yeonmudang
    description: En este prado junto a la puerta oeste de la muralla de Ganghwa se alzaba Yeonmudang, donde se adiestraban los soldados de la isla. Aquí, en febrero de 1876 y con buques de guerra japoneses frente a la costa, Sin Heon y Kuroda Kiyotaka firmaron el Tratado de Ganghwa. El primer tratado moderno de Corea fue desigual, pues eximía a los japoneses de la ley coreana, y llevó a abrir Busan, Wonsan e Incheon. Solo una estela marca el lugar. Después de leerla, cruce la calle hasta la puerta y la muralla.
  pt:
    name: Sítio de Yeonmudang
    description: Neste gramado junto ao portão oeste da muralha de Ganghwa ficava Yeonmudang, onde treinavam os soldados da ilha. Aqui, em fevereiro de 1876, com navios de guerra japoneses na costa, Sin Heon e Kuroda Kiyotaka assinaram o Tratado de Ganghwa. O primeiro tratado moderno da Coreia era desigual, pois isentava os japoneses da lei coreana, e levou à abertura de Busan, Wonsan e Incheon. Só um marco de pedra indica o local. Depois de lê-lo, atravesse a rua até o portão e a muralha.
  vi:
    name: Di tích Yeonmudang
    description: Bãi cỏ cạnh cổng tây thành Ganghwa này từng có Yeonmudang, nơi binh lính trên đảo luyện tập. Tại đây, tháng 2 năm 1876, khi tàu chiến Nhật neo ngoài khơi, Sin Heon và Kuroda Kiyotaka ký Hiệp ước Ganghwa. Hiệp ước cận đại đầu tiên của Joseon là một hiệp ước bất bình đẳng, cho người Nhật quyền lãnh sự tài phán và dẫn đến việc mở cảng Busan, Wonsan và Incheon. Nay chỉ còn tấm bia đánh dấu vị trí. Đọc bia xong, hãy sang đường thăm cổng và tường thành.
  th:
    name: ที่ตั้งเดิมของยอนมูดัง
    description: สนามหญ้าข้างประตูตะวันตกของกำแพงเมืองคังฮวานี้เคยเป็นที่ตั้งของยอนมูดัง หอฝึกทหารประจำเกาะ ในเดือนกุมภาพันธ์ ค.ศ. 1876 ขณะเรือรบญี่ปุ่นจอดอยู่นอกฝั่ง ชินฮอนกับคุโรดะ คิโยตากะลงนามสนธิสัญญาคังฮวาที่นี่ สนธิสัญญาสมัยใหม่ฉบับแรกของเกาหลีไม่เสมอภาคเพราะให้สิทธิสภาพนอกอาณาเขตแก่ญี่ปุ่น และนำไปสู่การเปิดท่าปูซาน วอนซัน และอินชอน ปัจจุบันมีเพียงศิลาอนุสรณ์บอกตำแหน่ง อ่านแล้วลองข้ามถนนไปชมประตูและกำแพงเมือง
  id:
    name: Situs Yeonmudang
    description: Di lapangan rumput di samping gerbang barat tembok kota Ganghwa ini dahulu berdiri Yeonmudang, balai latihan prajurit pulau. Di sinilah pada Februari 1876, sementara kapal perang Jepang berlabuh di lepas pantai, Sin Heon dan Kuroda Kiyotaka menandatangani Perjanjian Ganghwa. Perjanjian modern pertama Korea itu timpang karena membebaskan warga Jepang dari hukum Korea, dan berujung pada pembukaan Busan, Wonsan, serta Incheon. Kini hanya batu peringatan yang menandainya. Setelah membacanya, menyeberanglah ke gerbang dan tembok kota.
