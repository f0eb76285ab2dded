id: tour-127184
region: incheon
lat: 37.750829
lng: 126.485423
address: 인천광역시 강화군 강화읍 북문길 42
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: goryeo
texts:
  ko:
    name: 고려궁지
    description: '1232년 고려 조정은 몽골군을 피해 물살 센 해협을 건너 강화도로 들어왔고, 1270년까지 이곳에서 나라를 다스렸습니다. 궁궐은 작았지만 개경의 궁을 본떴고, 뒷산에도 송악이라는 옛 이름을 붙였습니다. 그때의 건물은 하나도 남아 있지 않습니다. 조선은 이 터에 행궁과 관아, 왕실 서고인 외규장각을 세웠으나 1866년 프랑스군이 대부분을 불태우고 의궤를 가져갔습니다. 지금은 유수부의 동헌과 이방청, 그리고 다시 지은 외규장각을 볼 수 있습니다.'
  en:
    name: Goryeo Palace Site
    description: In 1232 the Goryeo court crossed a fast tidal channel to escape the Mongols, and it ruled from Ganghwa Island until 1270. The palace here was a smaller copy of the one in Gaegyeong, and even the hill behind took the old capital's mountain name. None of it survives. Joseon later added offices and a royal library, most of which French troops burned in 1866 after removing the books of court ceremonies. Today you can see the governor's hall, the clerks' office and the rebuilt library.
  ja:
    name: 高麗宮址
    description: '1232年、高麗の朝廷はモンゴル軍を避けて潮の速い海峡を渡り、1270年まで江華島から国を治めました。宮殿は小規模ながら開京の宮を模し、裏山にも都と同じ松岳の名を付けました。当時の建物は残っていません。朝鮮時代には役所や王室の書庫である外奎章閣が建てられましたが、1866年にフランス軍が儀軌を持ち去り、大半を焼きました。現在は留守府の東軒と吏房庁、再建された外奎章閣を見学できます。'
  zh-Hans:
    name: 高丽宫址
    description: '1232年，高丽朝廷为躲避蒙古军渡过水流湍急的海峡，在江华岛理政直到1270年。宫殿规模虽小，却仿照开京的王宫而建，连后山也沿用了故都松岳的名字。当年的建筑已无一留存。朝鲜王朝后来在此修建官署和王室书库外奎章阁，1866年法军运走仪轨，并烧毁了大部分建筑。如今可以看到留守府的东轩、吏房厅，以及重建的外奎章阁。'
  es:
    name: Sitio del palacio de Goryeo
    description: En 1232 la corte de Goryeo cruzó un canal de fuertes mareas para huir de los mongoles y gobernó desde la isla de Ganghwa hasta 1270. El palacio era una copia reducida del de Gaegyeong, y hasta el cerro trasero tomó el nombre del monte de la antigua capital. Nada de él se conserva. Joseon añadió oficinas y una biblioteca real, quemadas en gran parte en 1866 por tropas francesas que se llevaron los libros de ceremonias. Hoy se ven la sala del gobernador, la oficina de los escribanos y la biblioteca reconstruida.
  pt:
    name: Sítio do palácio de Goryeo
    description: Em 1232, a corte de Goryeo cruzou um canal de fortes marés para escapar dos mongóis e governou da ilha de Ganghwa até 1270. O palácio era uma cópia menor do de Gaegyeong, e até o morro ao fundo recebeu o nome da montanha da antiga capital. Nada dele restou. Joseon acrescentou repartições e uma biblioteca real, em grande parte queimadas em 1866 por tropas francesas, que levaram os livros de cerimônias. Hoje se veem o salão do governador, a sala dos escrivães e a biblioteca reconstruída.
  vi:
    name: Di tích cung điện Goryeo
    description: Năm 1232, triều đình Goryeo vượt eo biển nước xiết để tránh quân Mông Cổ và trị nước từ đảo Ganghwa đến năm 1270. Cung điện ở đây là bản thu nhỏ của hoàng cung Gaegyeong, ngọn đồi phía sau cũng mang tên núi của kinh đô cũ. Không công trình nào thời ấy còn lại. Triều Joseon dựng thêm công sở và thư viện hoàng gia, nhưng năm 1866 quân Pháp lấy đi các bộ sách nghi lễ và đốt phần lớn nhà cửa. Nay bạn có thể xem công đường, nhà thư lại và thư viện được dựng lại.
  th:
    name: ที่ตั้งพระราชวังโครยอ
    description: ใน ค.ศ. 1232 ราชสำนักโครยอข้ามช่องแคบน้ำเชี่ยวเพื่อหนีทัพมองโกล และปกครองประเทศจากเกาะคังฮวาจนถึง ค.ศ. 1270 พระราชวังที่นี่จำลองจากวังในแคกยองในขนาดย่อม แม้แต่เขาด้านหลังก็ใช้ชื่อภูเขาของเมืองหลวงเดิม อาคารยุคนั้นไม่เหลืออยู่เลย ต่อมาโชซอนสร้างที่ว่าการและหอสมุดหลวง แต่ใน ค.ศ. 1866 ทหารฝรั่งเศสนำบันทึกพระราชพิธีไปและเผาอาคารส่วนใหญ่ ปัจจุบันชมได้ทั้งโถงเจ้าเมือง ที่ทำการเสมียน และหอสมุดที่สร้างขึ้นใหม่
  id:
    name: Situs Istana Goryeo
    description: Pada 1232 istana Goryeo menyeberangi selat berarus deras untuk menghindari bangsa Mongol, lalu memerintah dari Pulau Ganghwa hingga 1270. Istana di sini adalah tiruan kecil istana di Gaegyeong, bahkan bukit di belakangnya memakai nama gunung ibu kota lama. Tak satu pun bangunannya tersisa. Joseon kemudian menambahkan kantor dan perpustakaan kerajaan, yang sebagian besar dibakar pasukan Prancis pada 1866 setelah kitab-kitab upacara diangkut. Kini Anda dapat melihat balai gubernur, kantor juru tulis, dan perpustakaan yang dibangun kembali.
