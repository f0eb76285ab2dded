id: tour-126175
region: gyeongnam
lat: 35.800526
lng: 128.097098
address: 경상남도 합천군 가야면 해인사길 122
importance: 3
category: history
placeType: temple
designation: historic-site
era: unified-silla
worldHeritageId: 737
texts:
  ko:
    name: 해인사
    description: '802년 가야산에 세운 해인사에서 가장 높은 자리는 불전이 아니라 서고가 차지합니다. 그 안에는 13세기 고려가 몽골의 침입을 물리치기를 빌며 새긴 8만여 장의 목판, 팔만대장경이 있습니다. 15세기에 지은 장경판전은 기계 장치 없이 이 목판을 지켜 왔습니다. 흙바닥에 넣은 숯과 횟가루, 소금이 습도를 조절합니다. 벽의 살창을 눈여겨보십시오. 위아래와 앞뒤의 크기를 서로 다르게 내어, 산바람이 판가 사이를 돌아 나가게 했습니다.'
  en:
    name: Haeinsa Temple
    description: 'At Haeinsa, founded on Mount Gaya in 802, the highest terrace belongs to a library. It holds the Tripitaka Koreana, more than eighty thousand woodblocks of Buddhist scripture carved in the thirteenth century as a prayer against the Mongol invasions. The plain fifteenth-century storehouses have preserved them without machinery. Charcoal, lime and salt in the earthen floors steady the humidity. Look at the slatted windows: their sizes differ above and below, front and back, so that mountain air circulates between the shelves.'
  ja:
    name: 海印寺
    description: '802年に伽倻山に開かれた海印寺では、いちばん高い場所を仏殿ではなく書庫が占めています。納められているのは、13世紀に高麗がモンゴルの侵攻を退けようと祈って彫った8万枚余りの版木、八万大蔵経です。15世紀の簡素な蔵経板殿は、機械に頼らず版木を守ってきました。土間に入れた炭と石灰、塩が湿度を整えます。格子窓にご注目ください。上下、前後で大きさを変え、山の風が棚の間を巡るようにしてあります。'
  zh-Hans:
    name: 海印寺
    description: 海印寺于802年建在伽倻山中，全寺最高处不是佛殿，而是一座书库。里面收藏着八万大藏经，即13世纪高丽为祈求击退蒙古入侵而雕刻的八万多块经板。建于15世纪的藏经板殿外观朴素，不靠任何机械就把经板保存至今。泥地里掺入的木炭、石灰和盐可以调节湿度。请留意墙上的直棂窗：上下、前后大小各不相同，好让山风在经架之间流转。
  es:
    name: Templo Haeinsa
    description: 'En Haeinsa, fundado en el monte Gaya en 802, la terraza más alta pertenece a una biblioteca. Guarda la Tripitaka Coreana, más de ochenta mil planchas de madera con escrituras budistas, talladas en el siglo trece como plegaria contra las invasiones mongolas. Los sobrios depósitos del siglo quince las han conservado sin maquinaria. El carbón, la cal y la sal del suelo regulan la humedad. Fíjese en las ventanas de listones: cambian de tamaño arriba y abajo, delante y detrás, para que el aire circule entre los estantes.'
  pt:
    name: Templo Haeinsa
    description: 'Em Haeinsa, fundado no monte Gaya em 802, o terraço mais alto pertence a uma biblioteca. Ela guarda a Tripitaka Coreana, mais de oitenta mil matrizes de madeira com escrituras budistas, entalhadas no século treze como prece contra as invasões mongóis. Os depósitos singelos do século quinze as conservaram sem máquinas. Carvão, cal e sal no chão de terra regulam a umidade. Repare nas janelas de ripas: o tamanho muda em cima e embaixo, na frente e atrás, para o ar da montanha circular entre as estantes.'
  vi:
    name: Chùa Haeinsa
    description: 'Ở Haeinsa, ngôi chùa lập trên núi Gaya năm 802, vị trí cao nhất lại dành cho một kho sách. Nơi đây giữ Bát vạn Đại tạng kinh, hơn tám mươi nghìn mộc bản khắc vào thế kỷ 13 để cầu đẩy lui quân Mông Cổ. Những dãy nhà kho mộc mạc từ thế kỷ 15 bảo quản chúng mà không cần máy móc. Than, vôi và muối trong nền đất điều hòa độ ẩm. Hãy để ý các cửa song gỗ: trên dưới, trước sau đều khác cỡ, để gió núi luân chuyển giữa các giá kinh.'
  th:
    name: วัดแฮอินซา
    description: วัดแฮอินซาสร้างบนเขาคายาเมื่อ ค.ศ. 802 ลานชั้นสูงสุดของวัดเป็นที่ตั้งของหอไตร ภายในเก็บพระไตรปิฎกเกาหลี แม่พิมพ์ไม้กว่าแปดหมื่นแผ่นที่แกะขึ้นในศตวรรษที่ 13 เพื่อขอให้พ้นภัยมองโกล อาคารเรียบง่ายจากศตวรรษที่ 15 รักษาแม่พิมพ์ไว้ได้โดยไม่ใช้เครื่องจักร ถ่าน ปูนขาว และเกลือในพื้นดินช่วยคุมความชื้น ลองสังเกตหน้าต่างซี่ไม้ บานบนกับบานล่าง ด้านหน้ากับด้านหลังมีขนาดต่างกัน เพื่อให้ลมภูเขาไหลเวียนระหว่างชั้นวาง
  id:
    name: Kuil Haeinsa
    description: 'Di Haeinsa, yang didirikan di Gunung Gaya pada 802, teras tertinggi ditempati sebuah perpustakaan. Isinya Tripitaka Koreana, lebih dari delapan puluh ribu papan cetak kitab Buddha yang diukir pada abad ketiga belas sebagai doa menolak serbuan Mongol. Gudang sederhana dari abad kelima belas ini menjaganya tanpa mesin. Arang, kapur, dan garam di lantai tanah mengatur kelembapan. Perhatikan jendela berkisinya: ukuran atas dan bawah, depan dan belakang dibuat berbeda agar udara gunung beredar di antara rak.'
