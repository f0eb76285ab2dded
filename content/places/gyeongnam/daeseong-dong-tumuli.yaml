id: tour-127128
region: gyeongnam
lat: 35.237387
lng: 128.873747
address: 경상남도 김해시 가야의길 126
importance: 2
category: history
placeType: tomb
designation: historic-site
era: gaya
worldHeritageId: 1666
texts:
  ko:
    name: 대성동 고분군
    description: 큰 봉분이 없어 평범한 잔디 언덕처럼 보이지만, 이 아래에 1세기부터 5세기까지 금관가야의 지배자들이 묻혔습니다. 당시에는 바다가 가까이까지 들어와, 김해는 철을 실어 내는 국제 항구였습니다. 나무 덧널 안에서는 화폐처럼 쓰인 덩이쇠와 갑옷, 중국의 거울, 일본 열도의 청동 장식이 함께 나왔습니다. 이른 시기의 무덤은 낮은 곳에, 전성기 왕들의 무덤은 꼭대기에 있습니다. 언덕을 한 바퀴 걸은 뒤 바로 옆 박물관에서 출토품을 만나 보십시오.
  en:
    name: Daeseong-dong Tumuli
    description: With no great mounds, this could pass for an ordinary grassy hill, yet the rulers of Geumgwan Gaya were buried here from the first to the fifth century. The sea then reached close by, and Gimhae was an international port exporting iron. The wooden chambers held iron ingots used as currency, armour, Chinese mirrors and bronze ornaments from the Japanese islands. Early graves lie around the foot, while later kings claimed the summit. Walk over the hill, then see the finds in the adjoining museum.
  ja:
    name: 大成洞古墳群
    description: 大きな墳丘がなく普通の芝生の丘に見えますが、この下には1世紀から5世紀にかけて金官加耶の支配者たちが葬られました。当時は海がすぐ近くまで入り込み、金海は鉄を送り出す国際港でした。木槨の中からは、貨幣のように使われた鉄の延べ板やよろい、中国の鏡、日本列島の青銅の飾りが出土しています。古い墓は麓に、最盛期の王の墓は頂にあります。丘を一巡りしたら、隣の博物館で出土品をご覧ください。
  zh-Hans:
    name: 大成洞古坟群
    description: 这里没有高大的坟丘，看上去只是一座普通的草坡，地下却安葬着1至5世纪金官伽倻的统治者。当年海水一直漫到附近，金海是输出铁器的国际港口。木椁中出土了当作货币使用的铁铤、铠甲、中国的铜镜和来自日本列岛的青铜饰件。早期墓葬分布在坡脚，后来的国王则占据了坡顶。绕山坡走一圈后，可以到旁边的博物馆看看出土文物。
  es:
    name: Túmulos de Daeseong-dong
    description: Sin grandes montículos, podría pasar por una loma cualquiera, pero aquí se enterró a los soberanos de Geumgwan Gaya entre los siglos primero y quinto. El mar llegaba entonces muy cerca, y Gimhae era un puerto internacional que exportaba hierro. Las cámaras de madera guardaban lingotes usados como moneda, armaduras, espejos chinos y adornos de bronce del archipiélago japonés. Las tumbas tempranas rodean la base, y los reyes posteriores ocuparon la cima. Recorra la colina y vea después los hallazgos en el museo contiguo.
  pt:
    name: Túmulos de Daeseong-dong
    description: Sem grandes montes, esta poderia ser uma colina gramada qualquer, mas aqui foram sepultados os soberanos de Geumgwan Gaya entre os séculos primeiro e quinto. O mar chegava então bem perto, e Gimhae era um porto internacional que exportava ferro. As câmaras de madeira guardavam lingotes usados como moeda, armaduras, espelhos chineses e ornamentos de bronze do arquipélago japonês. As sepulturas antigas cercam a base, e os reis posteriores ficaram com o topo. Percorra a colina e depois veja os achados no museu ao lado.
  vi:
    name: Khu mộ cổ Daeseong-dong
    description: Không có gò mộ lớn, nơi này trông như đồi cỏ bình thường, nhưng các thủ lĩnh Geumgwan Gaya đã được an táng ở đây từ thế kỷ 1 đến thế kỷ 5. Thuở ấy biển vào rất gần, và Gimhae là thương cảng quốc tế xuất khẩu sắt. Trong các quách gỗ có thỏi sắt dùng thay tiền, áo giáp, gương Trung Hoa và đồ trang trí bằng đồng từ quần đảo Nhật Bản. Mộ sớm nằm quanh chân đồi, còn các vua đời sau ở trên đỉnh. Dạo hết đồi, bạn hãy xem hiện vật ở bảo tàng kế bên.
  th:
    name: กลุ่มสุสานโบราณแทซองดง
    description: เมื่อไม่มีเนินสุสานใหญ่ ที่นี่จึงดูเหมือนเนินหญ้าธรรมดา แต่เป็นที่ฝังผู้ปกครองคึมกวันคายาตั้งแต่ศตวรรษที่ 1 ถึง 5 สมัยนั้นทะเลเข้ามาใกล้ และคิมแฮเป็นเมืองท่านานาชาติที่ส่งออกเหล็ก ในห้องไม้พบแท่งเหล็กที่ใช้แทนเงิน เกราะ คันฉ่องจีน และเครื่องประดับสำริดจากหมู่เกาะญี่ปุ่น สุสานยุคแรกอยู่รอบเชิงเนิน ส่วนกษัตริย์ยุคหลังอยู่บนยอด เดินรอบเนินแล้วแวะชมโบราณวัตถุในพิพิธภัณฑ์ที่อยู่ติดกัน
  id:
    name: Makam Kuno Daeseong-dong
    description: Tanpa gundukan besar, tempat ini mirip bukit rumput biasa, padahal para penguasa Geumgwan Gaya dimakamkan di sini dari abad pertama hingga kelima. Kala itu laut menjorok sampai ke dekat sini, dan Gimhae adalah pelabuhan internasional pengekspor besi. Bilik kayunya menyimpan batangan besi yang dipakai sebagai uang, zirah, cermin Tiongkok, dan hiasan perunggu dari kepulauan Jepang. Makam awal berada di kaki bukit, sedangkan raja-raja berikutnya menempati puncak. Kelilingi bukitnya, lalu lihat temuannya di museum sebelah.
