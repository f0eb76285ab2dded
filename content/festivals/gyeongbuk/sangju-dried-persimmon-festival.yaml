id: tour-3302537
region: gyeongbuk
lat: 36.421428
lng: 128.179431
address: 경상북도 상주시 삼백로 323
importance: 2
startDate: '2027-01-22'
endDate: '2027-01-24'
texts:
  ko:
    name: 상주곶감축제
    description: 가을에 껍질을 벗겨 매단 떫은 감은 겨울이면 쫀득하고 달콤한 곶감이 됩니다. 전국에서 곶감을 가장 많이 내는 상주는 그 전통 농법이 국가중요농업유산으로 지정된 고장입니다. 축제장에서는 곶감을 맛보고 고를 수 있고, 곶감으로 만든 디저트도 만납니다. 아이들은 얼음썰매와 연날리기를 즐길 수 있습니다.
  en:
    name: Sangju Dried Persimmon Festival
    description: Astringent persimmons, peeled and hung up in autumn, turn chewy and sweet by winter. Sangju dries more of them than anywhere else in Korea, using methods recognized as national agricultural heritage. At the festival you can taste before you buy and sample desserts made with the fruit, while children ride ice sleds and fly kites.
  ja:
    name: 尚州干し柿祭り
    description: 秋に皮をむいてつるした渋柿は、冬にはもっちりと甘い干し柿になります。韓国一の生産量を誇る尚州では、その伝統的な作り方が国家重要農業遺産に指定されています。会場では味見をしながら干し柿を選べるほか、干し柿を使ったデザートも並びます。子どもたちは氷ぞりやたこ揚げを楽しめます。
  zh-Hans:
    name: 尚州柿饼节
    description: 秋天削皮挂起的涩柿子，到冬天就成了软糯香甜的柿饼。尚州的柿饼产量居韩国之首，传统制法已被列为国家重要农业遗产。在会场上可以先尝后买，还能吃到用柿饼做的各式甜点，孩子们则可以坐冰橇、放风筝。
  es:
    name: Festival del Caqui Seco de Sangju
    description: Los caquis ásperos, pelados y colgados en otoño, llegan al invierno tiernos y dulces. Sangju seca más que ningún otro lugar de Corea, con métodos reconocidos como patrimonio agrícola nacional. En el festival puede probarlos antes de comprar y degustar postres elaborados con esta fruta, mientras los niños montan en trineo sobre el hielo y vuelan cometas.
  pt:
    name: Festival do Caqui Seco de Sangju
    description: Os caquis adstringentes, descascados e pendurados no outono, chegam ao inverno macios e doces. Sangju seca mais caquis do que qualquer outro lugar da Coreia, com métodos reconhecidos como patrimônio agrícola nacional. No festival, você prova antes de comprar e experimenta sobremesas feitas com a fruta, enquanto as crianças andam de trenó no gelo e soltam pipa.
  vi:
    name: Lễ hội hồng khô Sangju
    description: Những quả hồng chát được gọt vỏ và treo lên vào mùa thu, đến mùa đông thì dẻo và ngọt. Sangju làm nhiều hồng khô nhất Hàn Quốc, theo phương pháp đã được công nhận là di sản nông nghiệp quốc gia. Tại lễ hội, bạn được nếm trước khi mua và thử các món tráng miệng từ hồng, còn trẻ em chơi xe trượt băng, thả diều.
  th:
    name: เทศกาลลูกพลับแห้งซังจู
    description: ลูกพลับฝาดที่ปอกเปลือกแขวนไว้ในฤดูใบไม้ร่วงจะหนึบและหวานเมื่อถึงฤดูหนาว ซังจูผลิตลูกพลับแห้งมากที่สุดในเกาหลี ด้วยวิธีดั้งเดิมที่ขึ้นทะเบียนเป็นมรดกการเกษตรของชาติ ในงานชิมได้ก่อนซื้อ และมีขนมหวานจากลูกพลับแห้งให้ลอง ส่วนเด็ก ๆ สนุกกับเลื่อนน้ำแข็งและการเล่นว่าว
  id:
    name: Festival Kesemek Kering Sangju
    description: Kesemek sepat yang dikupas dan digantung pada musim gugur menjadi kenyal dan manis saat musim dingin. Sangju adalah penghasil kesemek kering terbesar di Korea, dengan cara pengolahan yang diakui sebagai warisan pertanian nasional. Di festival ini Anda boleh mencicipi sebelum membeli dan mencoba aneka kudapan olahannya, sementara anak-anak bermain kereta luncur es dan layang-layang.
