id: tour-127889
region: gyeonggi
lat: 37.293379
lng: 127.201339
address: 경기도 용인시 처인구 포곡읍 에버랜드로 199
importance: 2
category: culture
placeType: theme-park
isTop100: true
texts:
  ko:
    name: 캐리비안베이
    description: 용인의 산골짜기에 카리브해의 옛 항구를 옮겨 놓은 듯한 물놀이 공원입니다. 1996년 에버랜드 옆에 문을 열어 한국에 워터파크 문화를 퍼뜨렸습니다. 가장 유명한 곳은 폭 120미터의 파도 풀로, 뱃고동이 울리면 구명조끼를 입은 사람들이 일제히 큰 파도를 기다립니다. 급하게 떨어졌다 솟구치는 슬라이드를 탄 뒤에는 실내외를 오가는 유수 풀에서 쉬어 가십시오. 실내에는 스파와 사우나도 있습니다. 계절마다 여는 구역이 다르니 미리 확인하는 것이 좋습니다.
  en:
    name: Caribbean Bay
    description: An old Caribbean harbour has been conjured up among the hills of Yongin. Opened beside Everland in 1996, it introduced Korea to the modern water park. The centrepiece is a wave pool 120 metres wide, where a ship's horn sounds and a crowd in life jackets braces for the next swell. After the plunging slides, recover on the lazy river, which drifts between indoors and out. There are spa pools and saunas inside as well. Different areas open in different seasons, so check before you go.
  ja:
    name: カリビアンベイ
    description: 龍仁の山あいに、カリブ海の古い港町を再現したプール施設です。1996年にエバーランドの隣に開業し、韓国にウォーターパークを広めました。目玉は幅120メートルの波のプールで、汽笛が鳴ると、ライフジャケット姿の人々が一斉に大波を待ち構えます。急降下するスライダーの後は、屋内外を巡る流れるプールでひと休みしてください。屋内にはスパやサウナもあります。季節によって開いているエリアが違うため、事前の確認をおすすめします。
  zh-Hans:
    name: 加勒比海湾水上乐园
    description: 龙仁的群山之间，再现了一座加勒比海的古老港口。它于1996年在爱宝乐园旁开业，把现代水上乐园带到了韩国。最有名的是宽120米的造浪池，船笛一响，身穿救生衣的人群便一齐等待大浪涌来。玩过急速俯冲的滑道，可以在贯通室内外的漂流河里放松一下。室内还有水疗池和桑拿。各区域的开放情况随季节而不同，出发前请先确认。
  es:
    name: Caribbean Bay
    description: Entre las colinas de Yongin se ha recreado un viejo puerto caribeño. Abierto junto a Everland en 1996, dio a conocer en Corea el parque acuático moderno. Su gran atracción es una piscina de olas de 120 metros de ancho, donde suena la sirena de un barco y la multitud, con chaleco salvavidas, espera la siguiente ola. Tras los toboganes en picado, recupérese en el río lento, que pasa del interior al exterior. Dentro hay también spa y saunas. Las zonas abiertas cambian según la temporada, así que infórmese antes.
  pt:
    name: Caribbean Bay
    description: Um antigo porto caribenho foi recriado entre as colinas de Yongin. Aberto ao lado do Everland em 1996, apresentou à Coreia o parque aquático moderno. A grande atração é uma piscina de ondas com 120 metros de largura, onde soa um apito de navio e a multidão, de colete salva-vidas, espera a próxima onda. Depois dos toboáguas íngremes, recupere-se no rio lento, que passa por áreas cobertas e abertas. Lá dentro há também spa e saunas. Os setores em funcionamento mudam conforme a estação, então confira antes de ir.
  vi:
    name: Công viên nước Caribbean Bay
    description: Một hải cảng Caribe xưa được tái hiện giữa vùng đồi Yongin. Mở cửa cạnh Everland năm 1996, nơi đây đưa mô hình công viên nước hiện đại đến Hàn Quốc. Điểm nhấn là bể tạo sóng rộng 120 mét, nơi còi tàu vang lên và cả đám đông mặc áo phao chờ con sóng lớn. Sau những máng trượt lao dốc, hãy thư giãn trên dòng sông lười chảy qua cả trong nhà lẫn ngoài trời. Bên trong còn có spa và phòng xông hơi. Mỗi mùa mở những khu khác nhau, nên hãy kiểm tra trước khi đi.
  th:
    name: สวนน้ำแคริบเบียนเบย์
    description: เมืองท่าเก่าแบบแคริบเบียนถูกจำลองไว้กลางหุบเขาเมืองยงอิน สวนน้ำนี้เปิดข้างเอเวอร์แลนด์ใน ค.ศ. 1996 และทำให้เกาหลีรู้จักสวนน้ำสมัยใหม่ จุดเด่นคือสระคลื่นกว้าง 120 เมตร เมื่อหวูดเรือดัง ผู้คนในเสื้อชูชีพจะพร้อมใจรอรับคลื่นลูกใหญ่ หลังเล่นสไลเดอร์ที่ดิ่งชัน ลองพักในสระน้ำวนที่ไหลผ่านทั้งในร่มและกลางแจ้ง ด้านในยังมีสปาและซาวน่า แต่ละฤดูเปิดพื้นที่ต่างกัน จึงควรตรวจสอบก่อนไป
  id:
    name: Caribbean Bay
    description: Sebuah pelabuhan tua Karibia dihadirkan di antara perbukitan Yongin. Dibuka di samping Everland pada 1996, tempat ini memperkenalkan taman air modern kepada Korea. Andalannya adalah kolam ombak selebar 120 meter, tempat klakson kapal berbunyi dan pengunjung berpelampung bersiap menyambut gelombang. Setelah seluncuran yang menukik, pulihkan tenaga di kolam arus yang mengalir keluar masuk ruangan. Di dalam juga ada spa dan sauna. Area yang dibuka berbeda menurut musim, jadi periksalah sebelum berangkat.
